import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../feedback/toast';

const OverlayCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Hosts sheets, dialogs and toasts above the screens. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
      <ToastHost />
    </OverlayCountContext>
  );
}

/** While `isOpen`, hides the screens from screen readers. Opening also closes the keyboard. */
export function useModalOverlay(isOpen: boolean): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    if (!isOpen) return;
    void KeyboardController.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
