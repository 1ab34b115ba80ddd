import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales';
import { sizes, spacing, typography } from '@/theme';

import { KeyboardDismissArea } from './KeyboardDismissArea';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../primitives/Text';

const MIN_TITLE_SIZE = 20;
/** The average glyph width of Roboto Bold, in ems, with a margin. */
const GLYPH_WIDTH = 0.6;

/** Goes back, or home when a link or a notification opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `false` hides the back button; a function replaces its action. */
  back?: boolean | (() => void);
  /** IconButtons at the end of the row. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, back = true, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const [titleWidth, setTitleWidth] = useState(Infinity);
  // `adjustsFontSizeToFit` cannot shrink first and wrap second, which long German titles need.
  const fittingSize = Math.floor(titleWidth / (title.length * GLYPH_WIDTH));
  const fontSize = Math.max(MIN_TITLE_SIZE, Math.min(typography.title.fontSize, fittingSize));

  return (
    <KeyboardDismissArea style={styles.header}>
      {back && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => (back === true ? navigateBack() : back())}
        />
      )}
      <View
        style={styles.titles}
        onLayout={(event) => setTitleWidth(event.nativeEvent.layout.width)}
      >
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={Math.max(1, Math.min(1.3, fittingSize / fontSize))}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </KeyboardDismissArea>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
