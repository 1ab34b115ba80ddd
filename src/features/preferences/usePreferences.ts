import { type Preferences, useGetPreferencesQuery, useUpdatePreferencesMutation } from '@/api';
import { type QueryResult, showToast, useOptimisticData } from '@/components';
import { useTranslation } from '@/locales';

export interface SectionProps {
  preferences: Preferences;
  onChange: (update: Partial<Preferences>) => void;
}

interface PreferencesState {
  query: QueryResult<Preferences>;
  saveUpdate: SectionProps['onChange'];
}

export function usePreferences(): PreferencesState {
  const { t } = useTranslation();
  const { query, saveChange } = useOptimisticData(useGetPreferencesQuery());
  const [updatePreferences] = useUpdatePreferencesMutation();

  async function sendUpdate(update: Partial<Preferences>): Promise<void> {
    const { autoReplyPreset } = await updatePreferences({ preferencesUpdate: update }).unwrap();
    // Turning quiet hours on may select a preset, whose row can be off the screen.
    if (update.quietStart && autoReplyPreset && !query.data?.autoReplyPreset) {
      const reply = t(`common.autoReplyPreset.${autoReplyPreset}`);
      showToast(t('preferences.autoReply.selected', { reply }), 'info');
    }
  }

  return {
    query,
    saveUpdate: (update) =>
      saveChange(
        (preferences) => ({ ...preferences, ...update }),
        () => sendUpdate(update),
      ),
  };
}
