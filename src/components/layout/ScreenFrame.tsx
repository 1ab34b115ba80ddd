import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '@/theme';

import { Header, type HeaderProps } from './Header';
import { OfflineStrip } from '../feedback/OfflineStrip';
import { FixedArea } from '../primitives/largeText';

export interface ScreenFrameProps extends Partial<HeaderProps> {
  /** Fixed below the header: search, chips, a segmented control. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, and above the keyboard: the screen's main buttons. */
  footer?: ReactNode;
  fab?: ReactNode;
}

interface Props extends ScreenFrameProps {
  onFooterLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** The chrome of every screen, around content that fills it. Without `title` it has no header. */
export function ScreenFrame({
  title,
  toolbar,
  footer,
  fab,
  onFooterLayout,
  children,
  ...header
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const background = { backgroundColor: colors.background };
  return (
    <View style={[styles.fill, background, { paddingTop: insets.top }]}>
      <FixedArea>
        <OfflineStrip />
        {title !== undefined && <Header title={title} {...header} />}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </FixedArea>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onFooterLayout}>
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
          <View style={[styles.footer, background, { paddingBottom: insets.bottom + spacing.md }]}>
            <FixedArea>{footer}</FixedArea>
          </View>
        </KeyboardStickyView>
      )}
      {fab}
    </View>
  );
}

/** The padding that keeps scrolling content clear of the home bar and the FAB. */
export function useContentPadding({ footer, fab }: ScreenFrameProps): object {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) + (fab ? sizes.fab + spacing.lg : 0),
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  // Shows that the content continues below the footer's edge.
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
