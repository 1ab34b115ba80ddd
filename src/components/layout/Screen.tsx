import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { KeyboardDismissArea } from './KeyboardDismissArea';
import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling screen or form. It keeps the focused field above the keyboard and the footer. */
export function Screen({ onRefresh, contentStyle, children, ...frame }: ScreenProps): ReactElement {
  const contentPadding = useContentPadding(frame);
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = frame.footer ? measuredHeight : 0;
  return (
    <ScreenFrame
      {...frame}
      onFooterLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        // Leaves room for the error below the field, or for a submit button that follows it.
        bottomOffset={footerHeight + (frame.footer ? 40 : 110)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <KeyboardDismissArea style={[styles.content, contentPadding, contentStyle]}>
          {children}
        </KeyboardDismissArea>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
});
