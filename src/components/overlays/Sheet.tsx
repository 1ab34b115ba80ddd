import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { FormikContext } from 'formik';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { DiscardDialog } from './useDiscardGuard';
import { IconButton } from '../buttons/IconButton';
import { useHasLargeText } from '../primitives/largeText';
import { Text } from '../primitives/Text';

const TALL_SNAP_POINTS = ['100%'];

export interface SheetProps {
  visible: boolean;
  title: string;
  description?: string;
  onClose: () => void;
  /** Asks before closing, and turns off the swipe that closes the sheet. */
  isDirty?: boolean;
  children: ReactNode;
}

export function SheetHeader({
  title,
  description,
  onClose,
}: Pick<SheetProps, 'title' | 'description' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const descriptionText = description && <Text variant="secondary">{description}</Text>;
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <OverlayTitle>{title}</OverlayTitle>
          {!hasLargeText && descriptionText}
        </View>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {hasLargeText && descriptionText}
    </View>
  );
}

interface SheetFrameProps {
  /** Fills the screen instead of fitting the content. */
  isTall?: boolean;
  canSwipeToClose?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetFrame({
  isTall = false,
  canSwipeToClose = true,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const { height } = useWindowDimensions();
  return (
    <Overlay onClose={onClose}>
      <BottomSheet
        // The default groups the whole sheet into one element, which hides its controls on iOS.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        maxDynamicContentSize={height - topInset}
        topInset={topInset}
        enablePanDownToClose={canSwipeToClose}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[style, styles.background, colorStyle]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.control }]} />
    </View>
  );
}

/** Fits its content and rises above the keyboard. Its children unmount when it closes. */
export function Sheet({ visible, isDirty, onClose, children, ...header }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The portal renders outside the screen's tree, so an enclosing form is passed on by hand.
  const formik = use(FormikContext);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void => (isDirty ? setIsConfirming(true) : onClose());

  if (!visible) return null;
  return (
    <>
      <SheetFrame canSwipeToClose={!isDirty} onClose={requestClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <SheetHeader {...header} onClose={requestClose} />
            <FormikContext value={formik}>{children}</FormikContext>
          </View>
        </BottomSheetScrollView>
      </SheetFrame>
      <DiscardDialog
        visible={isConfirming}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleBar: { width: 36, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start' },
});
