import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';

import { type Address, type ShippingOptions, useAccount } from '@/api';
import {
  Button,
  navigateBack,
  type QueryResult,
  QueryState,
  Screen,
  Section,
  showToast,
  SkeletonRows,
  useDiscardGuard,
  useRequestForm,
} from '@/components';
import { useTranslation } from '@/locales';

import { AddressFields } from './AddressFields';
import {
  createAddressSchema,
  createAddressValues,
  getAddressError,
  toAddress,
} from './addressValues';
import { orderApi } from '../api';
import { SubmitErrorBanner } from '../SubmitErrorBanner';

interface CommonProps {
  note: string;
  onSave: (address: Address) => Promise<unknown>;
}

interface AddressFormProps extends CommonProps {
  options: ShippingOptions;
  address: Address | null;
}

function AddressForm({ options, address, note, onSave }: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  const accountName = useAccount()?.name;
  const [initialValues] = useState({ address: createAddressValues(options, accountName, address) });
  const { form, error } = useRequestForm({
    initialValues,
    fieldSchemas: { address: createAddressSchema(t, options) },
    async sendRequest(values): Promise<void> {
      await onSave(toAddress(values.address, options));
      showToast(t('orders.address.saved'));
      guard.allowExit();
      navigateBack();
    },
    getFieldError: (refusal) => getAddressError(t, refusal),
  });
  const guard = useDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('orders.address.title')}
        footer={
          <>
            <SubmitErrorBanner error={error} />
            <Button
              label={t('orders.address.save')}
              loading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <Section footer={note}>
          <AddressFields options={options} />
        </Section>
      </Screen>
      {guard.dialog}
    </FormikProvider>
  );
}

interface AddressScreenProps extends CommonProps {
  /** Loads the address to edit. */
  query: QueryResult<{ address: Address | null }>;
}

/** Edits one delivery address, then goes back. */
export function AddressScreen({ query, ...props }: AddressScreenProps): ReactElement {
  const { t, language } = useTranslation();
  const optionsQuery = orderApi.useGetShippingOptionsQuery({ language });
  if (query.data && optionsQuery.data) {
    return <AddressForm options={optionsQuery.data} address={query.data.address} {...props} />;
  }
  return (
    <Screen title={t('orders.address.title')}>
      <QueryState<unknown>
        query={query.data ? optionsQuery : query}
        skeleton={<SkeletonRows count={6} leadingSize={0} />}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
