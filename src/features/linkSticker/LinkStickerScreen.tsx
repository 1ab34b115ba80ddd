import { type ReactElement, useState } from 'react';

import { Button, EmptyCard, Screen } from '@/components';
import { useTranslation } from '@/locales';

import { CodeEntry } from './CodeEntry';
import { StickerScanner } from './StickerScanner';
import { useCameraState } from './useCameraState';

export function LinkStickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, requestPermission, reportFailure } = useCameraState();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const startTyping = (): void => setPrefersTyping(true);

  if (state && (prefersTyping || state.access === 'denied' || state.access === 'missing')) {
    return (
      <CodeEntry
        access={state.access}
        onType={startTyping}
        onScan={() => setPrefersTyping(false)}
      />
    );
  }
  if (state?.access === 'granted') {
    return (
      <StickerScanner
        hasTorch={state.hasTorch}
        onType={startTyping}
        onCameraError={reportFailure}
      />
    );
  }
  return (
    <Screen title={t('linkSticker.title')}>
      {/* The permission is read from the device, too quickly for a skeleton. */}
      {state && (
        <EmptyCard
          icon="qrcode-scan"
          colour="orange"
          title={t('linkSticker.permission.title')}
          message={t('linkSticker.permission.message')}
          action={{
            label: t('common.continue'),
            icon: 'camera-outline',
            onPress: requestPermission,
          }}
        >
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label={t('linkSticker.typeCode')}
            onPress={startTyping}
          />
        </EmptyCard>
      )}
    </Screen>
  );
}
