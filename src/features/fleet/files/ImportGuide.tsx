import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard, type IconName, Panel, Row, Section, Text } from '@/components';
import { useTranslation } from '@/locales';
import { fixedColors, gradients, radii, spacing } from '@/theme';

import { useFileSharing } from './useFileSharing';
import type { FleetProps } from '../common/FleetScope';

const COLUMN_ICONS = {
  nickname: 'tag-outline',
  plate: 'card-text-outline',
  colour: 'palette-outline',
  driverEmail: 'email-outline',
} satisfies Record<string, IconName>;

const COLUMNS = Object.keys(COLUMN_ICONS) as (keyof typeof COLUMN_ICONS)[];

function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const van = t('fleet.import.exampleNickname');
  const rows = [
    COLUMNS.map((column) => t(`fleet.import.column.${column}`)),
    [`${van} 1`, 'AB12 CDE', t('vehicles.colour.white'), 'dana@…'],
    [`${van} 2`, 'KX70 VAN', t('vehicles.colour.blue'), ''],
  ];
  return (
    <View aria-hidden style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.tableRow, rowIndex === 0 && styles.headerRow]}>
          {cells.map((cell, index) => (
            <Text
              key={index}
              variant="badge"
              color={fixedColors.ink}
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.cell, index === COLUMNS.length - 1 && styles.lastCell]}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ImportGuide({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const { shareVehicles, isSharing } = useFileSharing(fleet);
  return (
    <>
      <GradientCard gradient={gradients.green} style={styles.card}>
        <Text variant="heading" role="heading">
          {t('fleet.import.heading')}
        </Text>
        <ExampleTable />
        <Text variant="secondary">{t('fleet.import.introduction')}</Text>
      </GradientCard>
      <Panel>
        <Row
          icon="table-arrow-down"
          label={t('fleet.import.template')}
          description={t('fleet.import.templateHint')}
          loading={isSharing}
          onPress={shareVehicles}
        />
      </Panel>
      <Section title={t('fleet.import.columns')} footer={t('fleet.import.limits')}>
        <Panel>
          {COLUMNS.map((column) => (
            <Row
              key={column}
              accessible
              icon={COLUMN_ICONS[column]}
              label={t(`fleet.import.column.${column}`)}
              description={t(`fleet.import.columnHint.${column}`)}
            />
          ))}
        </Panel>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  table: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: fixedColors.white },
  tableRow: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm },
  headerRow: { backgroundColor: gradients.white.stops[1] },
  cell: { flex: 1 },
  lastCell: { flex: 1.2 },
});
