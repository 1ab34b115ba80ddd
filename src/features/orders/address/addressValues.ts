import { getLocales } from 'expo-localization';
import { type AnyObjectSchema, lazy, type Lazy, object, string } from 'yup';

import {
  type Address,
  type Country,
  getErrorCode,
  getErrorDetails,
  type ShippingOptions,
} from '@/api';
import { createTextSchema } from '@/components';
import type { Translate } from '@/locales';

export type AddressValues = Required<Address>;

/** The fields that each country requires, allows or does without. */
export const LOCALITY_FIELDS = ['city', 'region', 'postalCode'] as const;

export function findCountry({ countries }: ShippingOptions, code: string): Country | undefined {
  return countries.find((country) => country.code === code);
}

/** Starts from `address`, else the last address, else the account's name and the phone's region. */
export function createAddressValues(
  options: ShippingOptions,
  accountName = '',
  address?: Address | null,
): AddressValues {
  return {
    name: accountName,
    line1: '',
    line2: '',
    city: '',
    region: '',
    postalCode: '',
    country: findCountry(options, getLocales()[0].regionCode ?? '')?.code ?? '',
    ...(address ?? options.lastAddress),
  };
}

/** Leaves out what was typed into fields that the chosen country then hid. */
export function toAddress(values: AddressValues, options: ShippingOptions): Address {
  const country = findCountry(options, values.country);
  const unusedFields = LOCALITY_FIELDS.filter((field) => country?.[field] === 'unused');
  return { ...values, ...Object.fromEntries(unusedFields.map((field) => [field, ''])) };
}

export function createAddressSchema(t: Translate, options: ShippingOptions): Lazy<unknown> {
  const optionalLine = createTextSchema(t, options.maxLineLength);
  const requiredLine = optionalLine.required(t('common.field.required'));
  const schemas = { required: requiredLine, optional: optionalLine, unused: string() };
  return lazy((values: Partial<AddressValues>): AnyObjectSchema => {
    const country = findCountry(options, values.country ?? '');
    return object({
      country: string().required(t('orders.address.countryRequired')),
      name: requiredLine,
      line1: requiredLine,
      line2: optionalLine,
      ...Object.fromEntries(
        LOCALITY_FIELDS.map((field) => [field, schemas[country?.[field] ?? 'optional']]),
      ),
    });
  });
}

/** Returns the field and the message of the server's refusal of an address, if `error` is one. */
export function getAddressError(
  t: Translate,
  error: unknown,
): { field: string; message: string } | undefined {
  if (getErrorCode(error) !== 'address_invalid') return undefined;
  const { field, example } = getErrorDetails(error) as Record<string, string>;
  const message = example
    ? t('orders.address.postalCodeInvalid', { example })
    : t('errors.address_invalid');
  return { field: `address.${field}`, message };
}
