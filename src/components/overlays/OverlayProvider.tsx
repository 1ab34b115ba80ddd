import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../feedback/toast';

/** The IDs of the open overlays, bottom first, and their setter. */
const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

/** Hosts sheets, dialogs and toasts above the screens. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[overlayIds, setOverlayIds]}>
      <Portal.Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
      <ToastHost />
    </OverlayStackContext>
  );
}

/** Keeps an overlay on the stack while `isOpen`. Returns whether another overlay covers it. */
export function useOverlayStack(isOpen: boolean): boolean {
  const context = use(OverlayStackContext);
  if (!context) throw new Error('useOverlayStack was called outside OverlayProvider');
  const [overlayIds, setOverlayIds] = context;
  const overlayId = useId();

  useEffect(() => {
    if (!isOpen) return;
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isOpen, overlayId, setOverlayIds]);

  return overlayIds.slice(0, -1).includes(overlayId);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
