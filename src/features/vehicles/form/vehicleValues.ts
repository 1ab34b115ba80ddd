import type { Schema } from 'yup';

import type { Vehicle, VehicleCreate } from '@/api';
import { createTextSchema } from '@/components';
import type { Translate } from '@/locales';

export const VEHICLE_TEXT_LIMITS = { nickname: 30, plate: 12, emergencyNote: 80 };

export interface VehicleValues {
  nickname: string;
  plate: string;
  showPlate: boolean;
  colour: Vehicle['colour'];
  emergencyNote: string;
}

export const EMPTY_VEHICLE_VALUES: VehicleValues = {
  nickname: '',
  plate: '',
  showPlate: false,
  colour: null,
  emergencyNote: '',
};

export function createVehicleSchemas(
  t: Translate,
): Record<keyof typeof VEHICLE_TEXT_LIMITS, Schema> {
  return {
    nickname: createTextSchema(t, VEHICLE_TEXT_LIMITS.nickname).required(
      t('vehicles.form.nicknameRequired'),
    ),
    plate: createTextSchema(t, VEHICLE_TEXT_LIMITS.plate),
    emergencyNote: createTextSchema(t, VEHICLE_TEXT_LIMITS.emergencyNote),
  };
}

export function toVehicleValues({
  nickname,
  plate,
  showPlate,
  colour,
  emergencyNote,
}: Vehicle): VehicleValues {
  return { nickname, plate: plate ?? '', showPlate, colour, emergencyNote: emergencyNote ?? '' };
}

export function toVehicleInput(values: VehicleValues): Required<VehicleCreate> {
  const plate = values.plate.trim() || null;
  return {
    nickname: values.nickname.trim(),
    plate,
    // Otherwise a plate entered later would be public without anyone choosing that.
    showPlate: plate !== null && values.showPlate,
    colour: values.colour,
    emergencyNote: values.emergencyNote.trim() || null,
  };
}
