import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Preferences } from '@/api';
import { Chip, haptics, Panel, PanelRow, Section, SwitchRow } from '@/components';
import { type Translate, useTranslation } from '@/locales';
import { sizes, spacing } from '@/theme';
import { toggleItem } from '@/utils/toggleItem';

import { TimeRow } from './TimeRow';
import type { SectionProps } from './usePreferences';

/** ISO weekdays. On a narrow phone the weekend wraps, so that each day keeps its touch target. */
const DAY_GROUPS = [
  [1, 2, 3, 4, 5],
  [6, 7],
];
const DAY_MARGIN = 2;
const DEFAULT_WINDOW = { quietStart: '22:00', quietEnd: '07:00' };
const NO_WINDOW = { quietStart: null, quietEnd: null };

function describeWindow(
  t: Translate,
  { quietStart, quietEnd, quietDays }: Preferences,
): string | undefined {
  if (!quietStart || !quietEnd) return undefined;
  if (quietDays.length === 0) return t('preferences.quietHours.noDays');
  return t(
    quietStart > quietEnd ? 'preferences.quietHours.overnight' : 'preferences.quietHours.sameDay',
  );
}

export function QuietHoursSection({ preferences, onChange }: SectionProps): ReactElement {
  const { t, format } = useTranslation();
  const { quietStart, quietEnd, quietDays } = preferences;
  return (
    <Section title={t('preferences.quietHours.title')} footer={describeWindow(t, preferences)}>
      <Panel>
        <SwitchRow
          icon="weather-night"
          label={t('preferences.quietHours.title')}
          description={t('preferences.quietHours.description')}
          checked={quietStart !== null}
          onChange={(isOn) => onChange(isOn ? DEFAULT_WINDOW : NO_WINDOW)}
        />
        {quietStart && quietEnd && (
          <>
            <TimeRow
              icon="clock-start"
              label={t('preferences.quietHours.from')}
              pickerTitle={t('preferences.quietHours.fromTitle')}
              value={quietStart}
              onChange={(time) => onChange({ quietStart: time })}
            />
            <TimeRow
              icon="clock-end"
              label={t('preferences.quietHours.until')}
              pickerTitle={t('preferences.quietHours.untilTitle')}
              value={quietEnd}
              onChange={(time) => onChange({ quietEnd: time })}
            />
            <PanelRow style={styles.days}>
              {DAY_GROUPS.map((days) => (
                <View key={days[0]} style={[styles.group, { flexGrow: days.length }]}>
                  {days.map((day) => (
                    <Chip
                      key={day}
                      round
                      role="checkbox"
                      label={format.weekday(day, 'narrow')}
                      accessibilityLabel={format.weekday(day)}
                      selected={quietDays.includes(day)}
                      hitSlop={DAY_MARGIN}
                      onPress={() => {
                        haptics.select();
                        onChange({ quietDays: toggleItem(quietDays, day) });
                      }}
                      style={styles.day}
                    />
                  ))}
                </View>
              ))}
            </PanelRow>
          </>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexWrap: 'wrap', columnGap: 0, rowGap: spacing.sm, paddingHorizontal: spacing.sm },
  group: { flexDirection: 'row' },
  day: {
    flexGrow: 1,
    width: sizes.touchTarget - 2 * DAY_MARGIN,
    minWidth: 0,
    maxWidth: sizes.button,
    marginHorizontal: DAY_MARGIN,
  },
});
