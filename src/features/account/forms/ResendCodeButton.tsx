import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, showToast } from '@/components';
import { useTranslation } from '@/locales';

export function ResendCodeButton({ sendCode }: { sendCode(): Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    await sendCode().then(
      () => showToast(t('account.code.resent'), 'success'),
      (error) => showToast(getErrorMessage(error), 'error'),
    );
    setIsSending(false);
  }

  return (
    <Button
      label={t('account.code.resend')}
      variant="text"
      compact
      loading={isSending}
      onPress={resendCode}
    />
  );
}
