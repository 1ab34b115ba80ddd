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
  const examples = {
    nickname: [`${van} 1`, `${van} 2`],
    plate: ['AB12 CDE', 'KX70 VAN'],
    colour: [t('vehicles.colour.white'), t('vehicles.colour.blue')],
    driverEmail: ['dana@…'],
  };
  return (
    <View aria-hidden style={styles.table}>
      {COLUMNS.map((column) => (
        <View key={column} style={[styles.column, column === 'driverEmail' && styles.lastColumn]}>
          {[t(`fleet.import.column.${column}`), ...examples[column]].map((cell, index) => (
            <Text
              key={index}
              variant="badge"
              color={fixedColors.ink}
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.cell, index === 0 && styles.headerCell]}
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
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: fixedColors.white,
  },
  column: { flexGrow: 1 },
  lastColumn: { flexShrink: 1 },
  cell: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  headerCell: { backgroundColor: gradients.white.stops[1] },
});
