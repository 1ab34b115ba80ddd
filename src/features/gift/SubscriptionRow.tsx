import { type ReactElement, useState } from 'react';

import { getErrorMessage, type Gift, useUpdateGiftMutation } from '@/api';
import { ConfirmDialog, showToast, SwitchRow } from '@/components';
import { useTranslation } from '@/locales';

/** Asks before opting out when that erases an address. */
export function SubscriptionRow({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const [updateGift, { isLoading }] = useUpdateGiftMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function setOptedOut(optedOut: boolean): Promise<void> {
    const { error } = await updateGift({ giftUpdate: { optedOut } });
    setIsConfirming(false);
    if (error) showToast(getErrorMessage(error), 'error');
  }

  return (
    <>
      <SwitchRow
        icon="gift-outline"
        label={t('gift.subscribe')}
        description={t('gift.subscribeNote')}
        checked={gift.status !== 'opted_out'}
        loading={isLoading}
        onChange={(isOn) => (!isOn && gift.address ? setIsConfirming(true) : setOptedOut(!isOn))}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="gift-off-outline"
        title={t('gift.optOut.title')}
        message={t('gift.optOut.message')}
        confirmLabel={t('gift.optOut.confirm')}
        loading={isLoading}
        onConfirm={() => setOptedOut(true)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
