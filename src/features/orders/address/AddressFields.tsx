import { useFormikContext } from 'formik';
import { type ReactElement, useMemo } from 'react';

import type { ShippingOptions } from '@/api';
import { Panel, PickerField, TextField } from '@/components';
import { useTranslation } from '@/locales';

import { type AddressValues, findCountry, LOCALITY_FIELDS } from './addressValues';

const INPUT_PROPS = {
  name: { autoComplete: 'name', textContentType: 'name' },
  line1: { autoComplete: 'address-line1', textContentType: 'streetAddressLine1' },
  line2: { autoComplete: 'address-line2', textContentType: 'streetAddressLine2' },
  city: { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  region: { autoComplete: 'postal-address-region', textContentType: 'addressState' },
  postalCode: {
    autoComplete: 'postal-code',
    textContentType: 'postalCode',
    autoCapitalize: 'characters',
  },
} as const;

/** Edits the form's `address`, with the fields that its country uses. */
export function AddressFields({ options }: { options: ShippingOptions }): ReactElement {
  const { t } = useTranslation();
  const { address } = useFormikContext<{ address: AddressValues }>().values;
  const country = findCountry(options, address.country);
  const countryOptions = useMemo(
    () => options.countries.map(({ code, name }) => ({ value: code, label: name })),
    [options.countries],
  );
  const fields = [
    { name: 'name', use: 'required' } as const,
    { name: 'line1', use: 'required' } as const,
    { name: 'line2', use: 'optional' } as const,
    ...LOCALITY_FIELDS.map((name) => ({ name, use: country?.[name] })),
  ].filter(({ use }) => use !== 'unused');

  return (
    <Panel>
      <PickerField
        name="address.country"
        label={t('orders.address.country')}
        options={countryOptions}
      />
      {fields.map(({ name, use }, index) => {
        const label = t(`orders.address.${name}`);
        return (
          <TextField
            key={name}
            name={`address.${name}`}
            label={use === 'optional' ? t('orders.address.optional', { label }) : label}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={index === fields.length - 1 ? 'go' : 'next'}
            {...INPUT_PROPS[name]}
          />
        );
      })}
    </Panel>
  );
}
