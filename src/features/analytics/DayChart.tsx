import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { DayCount } from '@/api';
import { haptics, Panel, Text } from '@/components';
import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

export const PLOT_HEIGHT = 140;
const AXIS_LINE_HEIGHT = 16;
const MIN_BAR_HEIGHT = 3;
// Alerts are drawn over scans, since nearly every alert follows one.
const SERIES = [
  { name: 'scans', field: 'scanCount', color: 'control' },
  { name: 'alerts', field: 'alertCount', color: 'primary' },
] as const;

/** Returns an even number, so that the middle grid line is an integer too. */
function getAxisMaximum(days: DayCount[]): number {
  const maximum = Math.max(1, ...days.flatMap((day) => [day.scanCount, day.alertCount]));
  return 2 * Math.ceil(maximum / 2);
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

/** One bar for each day. A touch, a slide or a screen reader's swipe selects the day to read. */
export function DayChart({ days }: { days: DayCount[] }): ReactElement {
  const { t, format } = useTranslation();
  const { colors } = useTheme();
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(() =>
    days.findLastIndex((day) => day.scanCount + day.alertCount > 0),
  );
  const [plotWidth, setPlotWidth] = useState(1);
  const axisMaximum = getAxisMaximum(days);
  const ticks = [axisMaximum, axisMaximum / 2, 0];

  const dayLabel = format.day(parseISO(days[selectedIndex].date), parseISO(days[lastIndex].date));
  const countLabels = SERIES.map(({ name, field }) => {
    const count = days[selectedIndex][field];
    return t(`analytics.${name}.count`, { count, total: format.number(count) });
  });

  function selectDay(index: number): void {
    const boundedIndex = Math.max(0, Math.min(lastIndex, index));
    if (boundedIndex !== selectedIndex) haptics.select();
    setSelectedIndex(boundedIndex);
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectDay(Math.floor((nativeEvent.locationX / plotWidth) * days.length));
  }

  function getBarHeight(count: number): number {
    return count && Math.max(MIN_BAR_HEIGHT, (count / axisMaximum) * PLOT_HEIGHT);
  }

  return (
    <Panel padded>
      <View aria-hidden>
        <Text variant="bodyMedium">{dayLabel}</Text>
        <View style={styles.legend}>
          {SERIES.map(({ name, color }, index) => (
            <View key={name} style={styles.legendItem}>
              <View style={[styles.marker, { backgroundColor: colors[color] }]} />
              <Text variant="secondary">{countLabels[index]}</Text>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.chart}>
        <View style={styles.plotColumn}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('analytics.chart.label')}
            aria-valuetext={[dayLabel, ...countLabels].join(', ')}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTouchedDay}
            onResponderMove={selectTouchedDay}
            style={styles.plot}
          >
            <View style={[styles.layer, styles.grid]}>
              {ticks.map((tick) => (
                <View key={tick} style={[styles.gridLine, { backgroundColor: colors.border }]} />
              ))}
            </View>
            <View style={[styles.layer, styles.days]}>
              {days.map((day, index) => (
                <View key={day.date} style={styles.day}>
                  {index === selectedIndex && (
                    <View style={[styles.cursor, { backgroundColor: colors.text }]} />
                  )}
                  {SERIES.map(({ name, field, color }) => (
                    <View
                      key={name}
                      style={[
                        styles.bar,
                        { height: getBarHeight(day[field]), backgroundColor: colors[color] },
                      ]}
                    />
                  ))}
                </View>
              ))}
            </View>
          </View>
          <View aria-hidden style={styles.dateAxis}>
            {[0, Math.round(lastIndex / 2), lastIndex].map((index) => (
              <AxisLabel key={index} text={format.shortDate(parseISO(days[index].date))} />
            ))}
          </View>
        </View>
        <View aria-hidden style={styles.countAxis}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={format.number(tick)} />
          ))}
        </View>
      </View>
      <Text variant="secondary" aria-hidden>
        {t('analytics.chart.hint')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: { width: 10, height: 10, borderRadius: radii.pill },
  chart: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  plotColumn: { flex: 1, gap: spacing.sm },
  plot: { height: PLOT_HEIGHT },
  // Without touchable children, locationX is always relative to the plot.
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  grid: { justifyContent: 'space-between' },
  gridLine: { height: 1 },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  cursor: { position: 'absolute', top: -spacing.sm, bottom: -spacing.xs, width: 1.5 },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '70%',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  countAxis: {
    height: PLOT_HEIGHT + AXIS_LINE_HEIGHT,
    marginTop: -AXIS_LINE_HEIGHT / 2,
    justifyContent: 'space-between',
  },
});
