import { type ReactElement, useState } from 'react';

import {
  getErrorMessage,
  type RegenerationImpact,
  useLazyGetRegenerationImpactQuery,
  useRegenerateCodeMutation,
} from '@/api';
import { ConfirmDialog, LinkRow, showResultToast, showToast } from '@/components';
import { type Translate, useTranslation } from '@/locales';

function describeImpact(t: Translate, { stickerCount, orderCount }: RegenerationImpact): string {
  const sentences = [
    t('vehicles.regenerate.message'),
    stickerCount > 0 && t('vehicles.regenerate.stickers', { count: stickerCount }),
    orderCount > 0 && t('vehicles.regenerate.orders', { count: orderCount }),
    stickerCount + orderCount === 0 && t('vehicles.regenerate.nothingElse'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function RegenerateRow({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const [impact, setImpact] = useState<RegenerationImpact>();
  const [isCounting, setIsCounting] = useState(false);
  const [getImpact] = useLazyGetRegenerationImpactQuery();
  const [regenerateCode, { isLoading }] = useRegenerateCodeMutation();

  async function openConfirmation(): Promise<void> {
    setIsCounting(true);
    const { data, error } = await getImpact({ vehicleId });
    setIsCounting(false);
    if (error) showToast(getErrorMessage(error), 'error');
    else setImpact(data);
  }

  async function handleConfirm(): Promise<void> {
    const { error } = await regenerateCode({ vehicleId });
    setImpact(undefined);
    showResultToast(error, t('vehicles.regenerate.done'));
  }

  return (
    <>
      <LinkRow
        icon="autorenew"
        label={t('vehicles.regenerate.action')}
        loading={isCounting}
        onPress={openConfirmation}
      />
      {impact && (
        <ConfirmDialog
          visible
          destructive
          icon="autorenew"
          title={t('vehicles.regenerate.title')}
          message={describeImpact(t, impact)}
          confirmLabel={t('vehicles.regenerate.confirm')}
          loading={isLoading}
          onConfirm={handleConfirm}
          onCancel={() => setImpact(undefined)}
        />
      )}
    </>
  );
}
