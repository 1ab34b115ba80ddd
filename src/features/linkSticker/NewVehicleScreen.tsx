import type { ReactElement } from 'react';

import { VehicleForm } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { useStickerLink } from './useStickerLink';

export function NewVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const { linkSticker, showLinkedVehicle } = useStickerLink();
  return (
    <VehicleForm
      title={t('linkSticker.choose.newVehicle')}
      connectionMessage={t('linkSticker.needsConnection')}
      onSave={(vehicle) => linkSticker({ vehicle })}
      onSaved={showLinkedVehicle}
    />
  );
}
