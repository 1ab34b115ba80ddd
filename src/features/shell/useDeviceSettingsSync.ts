import { useEffect } from 'react';

import {
  useGetAccountQuery,
  useGetPreferencesQuery,
  useUpdateAccountMutation,
  useUpdatePreferencesMutation,
} from '@/api';
import { useDeviceCalendar, useTranslation } from '@/locales';
import { useIsOnline } from '@/store';

/** Keeps the language of pushes and mail, and the time zone of quiet hours, those of this phone. */
export function useDeviceSettingsSync(): void {
  const isOnline = useIsOnline();
  const timezone = useDeviceCalendar().timeZone;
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

  useEffect(() => {
    if (isOnline && timezone && storedTimezone && storedTimezone !== timezone) {
      void updatePreferences({ preferencesUpdate: { timezone } });
    }
  }, [isOnline, storedTimezone, timezone, updatePreferences]);
}
