import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useEntitlements, type Vehicle } from '@/api';
import { LockedRow, Panel, SwitchField, TextField } from '@/components';
import { useTranslation } from '@/locales';

import { ColourField } from './ColourField';
import { toVehicleInput, VEHICLE_TEXT_LIMITS, type VehicleValues } from './vehicleValues';
import { VehicleCard } from '../common/VehicleCard';

/** The live card preview and the input panels of a Formik form over `VehicleValues`. */
export function VehicleFields({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<VehicleValues>();
  const entitlements = useEntitlements();
  const input = toVehicleInput(values);
  const nickname = input.nickname || t('vehicles.form.previewName');
  // A fleet's vehicles have the features of the fleet's plan, not of the manager's own.
  const hasEmergencyNote = entitlements?.emergencyNote || vehicle?.role === 'manager';

  return (
    <>
      <VehicleCard vehicle={{ ...vehicle, ...input, nickname, unreadCount: 0 }} />
      <Panel>
        <TextField
          name="nickname"
          label={t('vehicles.form.nickname')}
          placeholder={t('vehicles.form.nicknameExample')}
          limit={VEHICLE_TEXT_LIMITS.nickname}
          isPublic
          returnKeyType="next"
        />
        <TextField
          name="plate"
          label={t('vehicles.form.plate')}
          placeholder={t('vehicles.form.optional')}
          limit={VEHICLE_TEXT_LIMITS.plate}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        {input.plate !== null && (
          <SwitchField
            name="showPlate"
            label={t('vehicles.form.showPlate')}
            description={t(values.showPlate ? 'common.field.public' : 'vehicles.form.plateHidden')}
          />
        )}
        <ColourField />
      </Panel>
      <Panel>
        {hasEmergencyNote ? (
          <TextField
            name="emergencyNote"
            label={t('vehicles.form.emergencyNote')}
            placeholder={t('vehicles.form.emergencyNoteExample')}
            limit={VEHICLE_TEXT_LIMITS.emergencyNote}
            isPublic
            multiline
            returnKeyType="done"
          />
        ) : (
          <LockedRow
            tier="ultimate"
            icon="note-alert-outline"
            label={t('vehicles.form.emergencyNote')}
            description={t('vehicles.form.emergencyNoteLocked')}
          />
        )}
      </Panel>
    </>
  );
}
