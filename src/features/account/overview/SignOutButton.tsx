import { type ReactElement, useState } from 'react';

import { Button, ConfirmDialog } from '@/components';
import { useTranslation } from '@/locales';
import { signOut, useAppDispatch } from '@/store';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('account.signOut.action')}
        icon="logout"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="logout"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
