import type { ReactElement } from 'react';

import { useUpdateFleetMutation } from '@/api';
import { showToast, TextSheet } from '@/components';
import { useTranslation } from '@/locales';

import type { FleetProps } from '../common/FleetScope';

const MAX_NAME_LENGTH = 60;

/** A sheet that is open while it is mounted. */
export function NameSheet({ fleet, onClose }: FleetProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [updateFleet] = useUpdateFleetMutation();

  async function saveName(name: string): Promise<void> {
    await updateFleet({ fleetId: fleet.id, fleetUpdate: { name } }).unwrap();
    showToast(t('fleet.settings.nameSaved'));
  }

  return (
    <TextSheet
      title={t(fleet.isNamed ? 'fleet.settings.rename' : 'fleet.feed.nameFleet')}
      initialText={fleet.isNamed ? fleet.name : ''}
      label={t('fleet.settings.name')}
      hint={t('fleet.settings.nameHint')}
      limit={MAX_NAME_LENGTH}
      requiredMessage={t('common.field.required')}
      autoCapitalize="words"
      onSave={saveName}
      onClose={onClose}
    />
  );
}
