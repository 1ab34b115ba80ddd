import { type ReactElement, useState } from 'react';

import { type AutoReplyPreset, type Entitlements, useUpdatePreferencesMutation } from '@/api';
import { LinkRow, LockedRow, Panel, PickerSheet, Section } from '@/components';
import { ReplyTextSheet } from '@/features/quickReplies';
import { useTranslation } from '@/locales';

import type { SectionProps } from './usePreferences';

const PRESETS: AutoReplyPreset[] = ['will_check_soon', 'unavailable', 'back_shortly'];

export function AutoReplySection({
  preferences,
  entitlements: { autoReply, customReplies },
  onChange,
}: SectionProps & { entitlements: Entitlements }): ReactElement {
  const { t } = useTranslation();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const [openSheet, setOpenSheet] = useState<'presets' | 'text'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  if (!autoReply) {
    return (
      <Section title={t('preferences.autoReply.title')}>
        <Panel>
          <LockedRow
            tier="premium"
            icon="message-outline"
            label={t('preferences.autoReply.lockedLabel')}
            description={t('preferences.autoReply.lockedDescription')}
          />
        </Panel>
      </Section>
    );
  }

  // Text that was written on a higher plan is kept and ignored.
  const customText = customReplies ? preferences.autoReplyText : null;
  const getPresetLabel = (preset: AutoReplyPreset | null): string =>
    t(preset ? `common.autoReplyPreset.${preset}` : 'preferences.autoReply.none');
  const customRow = { icon: 'pencil-outline', label: t('preferences.autoReply.custom') } as const;

  return (
    <Section title={t('preferences.autoReply.title')}>
      <Panel>
        <LinkRow
          icon="message-outline"
          label={customText ?? getPresetLabel(preferences.autoReplyPreset)}
          accessibilityHint={t('preferences.autoReply.title')}
          onPress={() => setOpenSheet('presets')}
        />
      </Panel>
      <PickerSheet
        visible={openSheet === 'presets'}
        title={t('preferences.autoReply.title')}
        description={t('preferences.autoReply.description')}
        options={[null, ...PRESETS].map((value) => ({ value, label: getPresetLabel(value) }))}
        value={customText ? undefined : preferences.autoReplyPreset}
        onChange={(autoReplyPreset) =>
          onChange({ autoReplyPreset, ...(customReplies && { autoReplyText: null }) })
        }
        onClose={closeSheet}
        footer={
          <Panel>
            {customReplies ? (
              <LinkRow
                {...customRow}
                description={customText ?? undefined}
                onPress={() => setOpenSheet('text')}
              />
            ) : (
              <LockedRow {...customRow} tier="ultimate" onBeforeNavigate={closeSheet} />
            )}
          </Panel>
        }
      />
      {openSheet === 'text' && (
        <ReplyTextSheet
          title={t('preferences.autoReply.custom')}
          initialText={customText ?? ''}
          onSave={(autoReplyText) =>
            updatePreferences({ preferencesUpdate: { autoReplyText } }).unwrap()
          }
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
