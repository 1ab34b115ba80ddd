import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { object } from 'yup';

import { type Address, type ShippingOptions, useAccount } from '@/api';
import {
  Button,
  haptics,
  navigateBack,
  type QueryResult,
  QueryState,
  Screen,
  Section,
  showToast,
  SkeletonRows,
  useDiscardGuard,
} from '@/components';
import { useTranslation } from '@/locales';

import { AddressFields } from './AddressFields';
import {
  createAddressSchema,
  createAddressValues,
  showAddressError,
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
  const [submitError, setSubmitError] = useState<unknown>();
  const [initialValues] = useState({ address: createAddressValues(options, accountName, address) });
  const formik = useFormik({
    initialValues,
    validationSchema: object({ address: createAddressSchema(t, options) }),
    async onSubmit(values, { setFieldError }): Promise<void> {
      setSubmitError(undefined);
      try {
        await onSave(toAddress(values.address, options));
        showToast(t('orders.address.saved'));
        guard.allowExit();
        navigateBack();
      } catch (error) {
        haptics.error();
        if (!showAddressError(t, error, setFieldError)) setSubmitError(error);
      }
    },
  });
  const guard = useDiscardGuard(formik.dirty);

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t('orders.address.title')}
        footer={
          <>
            <SubmitErrorBanner error={submitError} />
            <Button
              label={t('orders.address.save')}
              loading={formik.isSubmitting}
              onPress={formik.submitForm}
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
