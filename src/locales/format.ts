import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Calendar, Locale } from 'expo-localization';

import { parseWallClockTime, WALL_CLOCK_ZONE } from '@/utils/wallClock';

import { createTranslator, type Language } from './translate';

type DateInput = Date | string | number;
type FormatDate = (value: DateInput) => string;

export interface Formatter {
  /** "14:32" or "2:32 pm" */
  time: FormatDate;
  /** Like `time`, for a stored "HH:mm" that belongs to no zone. */
  wallClockTime: (value: string) => string;
  /** "3 March 2027" */
  date: FormatDate;
  /** "3 Mar" */
  shortDate: FormatDate;
  /** "3 Mar, 14:32" */
  dateTime: FormatDate;
  /** "March 2027" */
  month: FormatDate;
  /** "Today", "Yesterday" or "Wednesday 3 March" */
  day: (value: DateInput, now?: DateInput) => string;
  /** "just now", "18 min ago", "14:32" earlier today, otherwise "3 Mar, 14:32" */
  relative: (value: DateInput, now?: DateInput) => string;
  /** `isoWeekday` is 1 for Monday to 7 for Sunday. */
  weekday: (isoWeekday: number, width?: 'long' | 'short' | 'narrow') => string;
  /** "12,500" */
  number: (value: number) => string;
}

interface DeviceSettings {
  locales?: Pick<Locale, 'languageCode' | 'languageTag'>[];
  calendar?: Pick<Calendar, 'uses24hourClock'>;
}

/** For a language that the device does not list. */
const DEFAULT_LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', es: 'es', de: 'de', fr: 'fr' };

/** Spanish and French write days and months in lower case, except at the start of a heading. */
function capitalize(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** Follows the device's regional form of `language`, and its choice of 12 or 24 hours. */
export function createFormatter(
  language: Language,
  { locales, calendar }: DeviceSettings = {},
): Formatter {
  const deviceLocale = locales?.find(({ languageCode }) => languageCode === language);
  const localeTag = deviceLocale?.languageTag ?? DEFAULT_LOCALE_TAGS[language];
  const uses24HourClock = calendar?.uses24hourClock ?? true;
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const t = createTranslator(language);

  function createDateFormat(options: Intl.DateTimeFormatOptions): FormatDate {
    const dateFormat = new Intl.DateTimeFormat(localeTag, options);
    return (value) => dateFormat.format(new Date(value));
  }

  const formatTime = createDateFormat(timeOptions);
  const formatDateTime = createDateFormat({ day: 'numeric', month: 'short', ...timeOptions });
  const formatMonth = createDateFormat({ month: 'long', year: 'numeric' });
  const formatDay = createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' });

  return {
    time: formatTime,
    wallClockTime: (value) =>
      createDateFormat({ ...timeOptions, timeZone: WALL_CLOCK_ZONE })(parseWallClockTime(value)),
    date: createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    shortDate: createDateFormat({ day: 'numeric', month: 'short' }),
    dateTime: formatDateTime,
    month: (value) => capitalize(formatMonth(value)),
    day: (value, now = new Date()) => {
      const dayCount = differenceInCalendarDays(now, value);
      if (dayCount === 0) return t('common.time.today');
      return dayCount === 1 ? t('common.time.yesterday') : capitalize(formatDay(value));
    },
    relative: (value, now = new Date()) => {
      const minuteCount = differenceInMinutes(now, value);
      if (minuteCount < 1) return t('common.time.justNow');
      if (minuteCount < 60) return t('common.time.minutesAgo', { count: minuteCount });
      return differenceInCalendarDays(now, value) === 0 ? formatTime(value) : formatDateTime(value);
    },
    // 1 January 2024 was a Monday.
    weekday: (isoWeekday, width = 'long') =>
      createDateFormat({ weekday: width, timeZone: WALL_CLOCK_ZONE })(
        Date.UTC(2024, 0, isoWeekday),
      ),
    number: (value) => value.toLocaleString(localeTag),
  };
}
