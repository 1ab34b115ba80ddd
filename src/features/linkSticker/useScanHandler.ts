import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { haptics } from '@/components';

import { useStickerCheck } from './useStickerCheck';

const SCANNER_PATH = /\/s\/[\w-]{22}(?![\w-])/;

type ScanOutcome =
  | { type: 'checking' | 'foreign' }
  | { type: 'refused'; error: unknown; retry: () => Promise<void> };

interface ScanHandler {
  outcome: ScanOutcome | undefined;
  handleCode(text: string): void;
}

/** Turns the camera's stream of frames into one request for each code. */
export function useScanHandler(): ScanHandler {
  const checkSticker = useStickerCheck();
  const [outcome, setOutcome] = useState<ScanOutcome>();
  // Frames arrive faster than renders, so these cannot be state.
  const seenOutcomes = useRef(new Map<string, ScanOutcome>());
  const isBusy = useRef(false);
  const hasLostFocus = useRef(false);

  // Returning from the next step starts afresh.
  useFocusEffect(
    useCallback(() => {
      if (hasLostFocus.current) {
        seenOutcomes.current.clear();
        isBusy.current = false;
        setOutcome(undefined);
      }
      return () => {
        hasLostFocus.current = true;
      };
    }, []),
  );

  function recordOutcome(text: string, nextOutcome: ScanOutcome): void {
    seenOutcomes.current.set(text, nextOutcome);
    setOutcome(nextOutcome);
  }

  async function checkCode(text: string): Promise<void> {
    isBusy.current = true;
    setOutcome({ type: 'checking' });
    try {
      await checkSticker(text);
    } catch (error) {
      haptics.error();
      isBusy.current = false;
      recordOutcome(text, { type: 'refused', error, retry: () => checkCode(text) });
    }
  }

  function handleCode(text: string): void {
    if (isBusy.current) return;
    const seenOutcome = seenOutcomes.current.get(text);
    if (seenOutcome) return setOutcome(seenOutcome);

    haptics.impact();
    // Another QR code may hold a secret, such as a Wi-Fi password, so it stays on the phone.
    if (SCANNER_PATH.test(text)) void checkCode(text);
    else recordOutcome(text, { type: 'foreign' });
  }

  return { outcome, handleCode };
}
