import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageTheme } from '@/api';
import { Panel, ScalePressable, Sheet, Skeleton, Text } from '@/components';
import { useTranslation } from '@/locales';
import { motion, radii, spacing } from '@/theme';

import { PAGE_WIDTH, PagePreview } from './PagePreview';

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

export function ThemePreviewsSkeleton(): ReactElement {
  return (
    <Panel padded style={styles.previews}>
      {COLOR_SCHEMES.map((scheme) => (
        <View key={scheme} style={styles.preview}>
          <Skeleton width="100%" style={styles.skeletonPage}>
            <Skeleton height={40} radius={radii.tile} />
            <Skeleton radius={radii.tile} style={styles.skeletonBody} />
            <Skeleton height={18} />
          </Skeleton>
          <Skeleton width={44} height={14} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: spacing.md },
  preview: { flex: 1, maxWidth: 136, alignItems: 'center', gap: spacing.sm },
  skeletonPage: {
    aspectRatio: PAGE_WIDTH / THUMBNAIL_PAGE_HEIGHT,
    gap: spacing.sm,
    padding: spacing.sm,
  },
  skeletonBody: { flex: 1 },
});
