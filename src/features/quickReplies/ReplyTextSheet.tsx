import type { ReactElement } from 'react';

import { haptics, TextSheet } from '@/components';
import { useTranslation } from '@/locales';

const MAX_REPLY_LENGTH = 100;

interface ReplyTextSheetProps {
  title: string;
  initialText: string;
  /** If it rejects, the sheet stays open with the text and the cause. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReplyTextSheet({ onSave, ...sheet }: ReplyTextSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextSheet
      {...sheet}
      multiline
      isPublic
      label={t('quickReplies.form.label')}
      limit={MAX_REPLY_LENGTH}
      requiredMessage={t('quickReplies.form.required')}
      onSave={(text) => onSave(text).then(haptics.success)}
    />
  );
}
