import { type ReactElement, useEffect } from 'react';

import { useAccount, useUpdateAccountMutation } from '@/api';
import { Banner } from '@/components';
import { useTranslation } from '@/locales';
import { useAppDispatch, useAppSelector } from '@/store';
import { tipDismissed, tipShown } from '@/store/tip';

const TIP_NAMES = [
  'nickname',
  'position',
  'test',
  'reply',
  'sun',
  'emergency',
  'block',
  'regenerate',
] as const;

/** Shows one tip per launch, and advances the account's `tipIndex` for the next launch. */
export function TipBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { index, isDismissed } = useAppSelector((state) => state.tip);
  const accountIndex = useAccount()?.tipIndex;
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (index !== null || accountIndex === undefined) return;
    dispatch(tipShown(accountIndex));
    void updateAccount({ accountUpdate: { tipIndex: (accountIndex + 1) % TIP_NAMES.length } });
  }, [index, accountIndex, dispatch, updateAccount]);

  if (index === null || isDismissed) return null;
  return (
    <Banner
      icon="lightbulb-on-outline"
      message={t(`vehicles.tips.${TIP_NAMES[index % TIP_NAMES.length]}`)}
      onDismiss={() => dispatch(tipDismissed())}
    />
  );
}
