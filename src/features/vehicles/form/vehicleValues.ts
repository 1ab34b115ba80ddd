import type { FormikErrors } from 'formik';
import { type AnyObjectSchema, object } from 'yup';

import { getErrorMessage, getInvalidFields, type Vehicle, type VehicleCreate } from '@/api';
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

export function createVehicleSchema(t: Translate): AnyObjectSchema {
  return object({
    nickname: createTextSchema(t, VEHICLE_TEXT_LIMITS.nickname).required(
      t('vehicles.form.nicknameRequired'),
    ),
    plate: createTextSchema(t, VEHICLE_TEXT_LIMITS.plate),
    emergencyNote: createTextSchema(t, VEHICLE_TEXT_LIMITS.emergencyNote),
  });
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

/** Returns the server's refusal of one field, or undefined if `error` is about something else. */
export function getVehicleFieldErrors(error: unknown): FormikErrors<VehicleValues> | undefined {
  const field = getInvalidFields(error).find((name) => name in VEHICLE_TEXT_LIMITS);
  return field ? { [field]: getErrorMessage(error) } : undefined;
}
