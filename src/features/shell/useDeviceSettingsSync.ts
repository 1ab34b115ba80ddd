import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import {
  useGetAccountQuery,
  useGetPreferencesQuery,
  useUpdateAccountMutation,
  useUpdatePreferencesMutation,
} from '@/api';
import { useTranslation } from '@/locales';
import { useIsInForeground, useIsOnline } from '@/store';

/** Keeps the language of pushes and mail, and the time zone of quiet hours, those of this phone. */
export function useDeviceSettingsSync(): void {
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const { language } = useTranslation();
  const storedLanguage = useGetAccountQuery().data?.language;
  const storedTimezone = useGetPreferencesQuery().data?.timezone;
  const [updateAccount] = useUpdateAccountMutation();
  const [updatePreferences] = useUpdatePreferencesMutation();

  useEffect(() => {
    if (isOnline && storedLanguage && storedLanguage !== language) {
      void updateAccount({ accountUpdate: { language } });
    }
  }, [isOnline, language, storedLanguage, updateAccount]);

  // Android sends `useCalendars` no event for a new time zone, so it is read on each return.
  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    const timezone = getCalendars()[0].timeZone;
    if (timezone && storedTimezone && storedTimezone !== timezone) {
      void updatePreferences({ preferencesUpdate: { timezone } });
    }
  }, [isInForeground, isOnline, storedTimezone, updatePreferences]);
}
