import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PageTheme } from '@/api';
import { Panel, ScalePressable, Sheet, Text } from '@/components';
import { useTranslation } from '@/locales';
import { motion, spacing } from '@/theme';

import { PagePreview } from './PagePreview';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const THUMBNAIL_PAGE_HEIGHT = 660;
const FULL_PAGE_HEIGHT = 900;

type ColorScheme = (typeof COLOR_SCHEMES)[number];

export function ThemePreviews({ theme }: { theme: PageTheme }): ReactElement {
  const { t } = useTranslation();
  const [enlargedScheme, setEnlargedScheme] = useState<ColorScheme>();
  const name = t(`pageTheme.names.${theme.name}`);

  function getPreviewProps(scheme: ColorScheme): { html: string; label: string } {
    return { html: theme[`${scheme}Html`], label: t(`pageTheme.preview.${scheme}`, { name }) };
  }

  return (
    <>
      <Panel padded style={styles.previews}>
        {COLOR_SCHEMES.map((scheme) => (
          <ScalePressable
            key={scheme}
            aria-label={t(`pageTheme.enlarge.${scheme}`)}
            pressScale={motion.cardPressScale}
            onPress={() => setEnlargedScheme(scheme)}
            style={styles.preview}
          >
            <PagePreview {...getPreviewProps(scheme)} pageHeight={THUMBNAIL_PAGE_HEIGHT} />
            <Text variant="label" color="textSecondary">
              {t(`settings.appearance.${scheme}`)}
            </Text>
          </ScalePressable>
        ))}
      </Panel>
      {enlargedScheme && (
        <Sheet
          visible
          title={name}
          description={t('pageTheme.previewNote')}
          onClose={() => setEnlargedScheme(undefined)}
        >
          <PagePreview {...getPreviewProps(enlargedScheme)} pageHeight={FULL_PAGE_HEIGHT} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: spacing.md },
  preview: { flex: 1, maxWidth: 136, alignItems: 'center', gap: spacing.sm },
});
