import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/api';
import { Button, Panel, Screen, showToast, Skeleton, Text } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import { fixedColors, radii, shadows, spacing } from '@/theme';

import { A4_ASPECT_RATIO, createCardsHtml } from './createCardsHtml';
import { formatShortCode } from '../common/formatShortCode';
import { VehicleLoader } from '../common/VehicleLoader';

type PdfAction = 'share' | 'print';

function PdfPreview({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t, language } = useTranslation();
  const { printer, HtmlViewer } = useServices();
  const [runningAction, setRunningAction] = useState<PdfAction>();
  const html = useMemo(() => createCardsHtml(vehicle, language), [vehicle, language]);
  const fileName = `Kerbnote-${formatShortCode(vehicle.shortCode)}.pdf`;

  async function runAction(action: PdfAction): Promise<void> {
    setRunningAction(action);
    try {
      await (action === 'share' ? printer.share(html, fileName) : printer.print(html));
    } catch {
      showToast(t(`vehicles.pdf.${action}Failed`), 'error');
    }
    setRunningAction(undefined);
  }

  return (
    <Screen
      title={t('vehicles.pdf.title')}
      subtitle={t('vehicles.pdf.subtitle')}
      footer={(['print', 'share'] as const).map((action) => (
        <Button
          key={action}
          icon={action === 'print' ? 'printer-outline' : 'share-variant-outline'}
          label={t(`vehicles.pdf.${action}`)}
          variant={action === 'print' ? 'primary' : 'secondary'}
          loading={runningAction === action}
          disabled={runningAction !== undefined}
          onPress={() => runAction(action)}
        />
      ))}
    >
      <View style={styles.paper}>
        <HtmlViewer
          html={html}
          accessibilityLabel={t('vehicles.pdf.preview')}
          style={styles.viewer}
        />
      </View>
      <Text variant="secondary" align="center">
        {t('vehicles.pdf.note')}
      </Text>
    </Screen>
  );
}

function PageSkeleton(): ReactElement {
  return (
    <Panel style={styles.skeletonPage}>
      <Skeleton width="55%" height={14} />
      <Skeleton width="85%" height={8} />
      {[2, 3].map((cardCount) => (
        <View key={cardCount} style={[styles.skeletonRow, { flex: 6 / cardCount }]}>
          {Array.from({ length: cardCount }, (_, index) => (
            <Skeleton key={index} radius={radii.tile} style={styles.skeletonCard} />
          ))}
        </View>
      ))}
    </Panel>
  );
}

export function PdfScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VehicleLoader title={t('vehicles.pdf.title')} skeleton={<PageSkeleton />}>
      {(vehicle) => <PdfPreview vehicle={vehicle} />}
    </VehicleLoader>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    aspectRatio: A4_ASPECT_RATIO,
    borderRadius: radii.tile,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.card,
    // The web view would otherwise take the drags that scroll the screen.
    pointerEvents: 'none',
  },
  viewer: { flex: 1, borderRadius: radii.tile, overflow: 'hidden' },
  skeletonPage: {
    aspectRatio: A4_ASPECT_RATIO,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.tile,
  },
  skeletonRow: { flexDirection: 'row', gap: spacing.md },
  skeletonCard: { flex: 1 },
});
