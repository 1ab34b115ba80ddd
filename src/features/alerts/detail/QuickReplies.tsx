import type { ReactElement } from 'react';

import type { Alert, ReplyPreset, ReplyRequest } from '@/api';
import { Chip, ChipRow, Section } from '@/components';
import { useTranslation } from '@/locales';

import type { AlertActions } from './useAlertActions';
import { useCustomReplies } from '../common/useCustomReplies';

const PRESETS: ReplyPreset[] = ['on_my_way', 'five_minutes', 'thank_you', 'already_know'];

interface QuickRepliesProps {
  alert: Alert;
  actions: AlertActions;
}

export function QuickReplies({ alert, actions }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation();
  const options: { reply: ReplyRequest; text: string }[] = [
    ...useCustomReplies().map(({ id, text }) => ({ reply: { quickReplyId: id }, text })),
    ...PRESETS.map((preset) => ({ reply: { preset }, text: t(`common.replyPreset.${preset}`) })),
  ];

  return (
    <Section
      title={t('alerts.detail.quickReply')}
      footer={alert.isTest ? undefined : t('alerts.detail.quickReplyHint')}
    >
      <ChipRow wrap>
        {options.map(({ reply, text }) => (
          <Chip
            key={reply.quickReplyId ?? reply.preset}
            label={text}
            selected={text === actions.replyText}
            onPress={() => actions.perform({ type: 'reply', alertId: alert.id, reply, text })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
