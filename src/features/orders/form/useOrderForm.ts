import { randomUUID } from 'expo-crypto';
import type { FormikContextType } from 'formik';
import { useState } from 'react';

import {
  getErrorMessage,
  getInvalidFields,
  type Order,
  type OrderOptions,
  type ShippingOptions,
  type StickerDesign,
  useAccount,
} from '@/api';
import { createTextSchema, haptics, useRequestForm } from '@/components';
import { useTranslation } from '@/locales';

import {
  type AddressValues,
  createAddressSchema,
  createAddressValues,
  getAddressError,
  toAddress,
} from '../address/addressValues';
import { orderApi } from '../api';

export interface OrderValues extends Required<Omit<StickerDesign, 'language'>> {
  address: AddressValues;
}

interface OrderFormInput {
  vehicleId: string;
  /** The language of the sticker's captions. */
  language: StickerDesign['language'];
  options: OrderOptions;
  shippingOptions: ShippingOptions;
}

interface OrderForm {
  /** Submitting it goes to the next step. */
  formik: FormikContextType<OrderValues>;
  step: 'design' | 'address';
  /** The address as it will be posted. Set while the order is under review. */
  reviewedAddress: string | undefined;
  /** The last request's error, unless a field shows it. */
  submitError: unknown;
  isPlacing: boolean;
  returnToDesign(): void;
  closeReview(): void;
  /** Resolves to undefined if the order was refused. */
  placeOrder(): Promise<Order | undefined>;
}

export function useOrderForm({
  vehicleId,
  language,
  options,
  shippingOptions,
}: OrderFormInput): OrderForm {
  const { t } = useTranslation();
  const accountName = useAccount()?.name;
  const [checkAddress] = orderApi.useCheckAddressMutation();
  const [createOrder, { isLoading: isPlacing }] = orderApi.useCreateOrderMutation();
  // One key for the whole form: neither a double tap nor a retry can make a second order.
  const [idempotencyKey] = useState(randomUUID);
  const [step, setStep] = useState<OrderForm['step']>('design');
  const [reviewedAddress, setReviewedAddress] = useState<string>();
  const [initialValues] = useState<OrderValues>({
    template: options.artworks[0].template,
    background: options.palettes[0].background,
    label: '',
    address: createAddressValues(shippingOptions, accountName),
  });

  const {
    form: formik,
    error: submitError,
    setError: setSubmitError,
  } = useRequestForm({
    initialValues,
    fieldSchemas: {
      label: createTextSchema(t, options.maxLabelLength),
      ...(step === 'address' && { address: createAddressSchema(t, shippingOptions) }),
    },
    async sendRequest(values): Promise<void> {
      if (step === 'design') {
        void formik.setTouched({ label: true }, false);
        return setStep('address');
      }
      const address = toAddress(values.address, shippingOptions);
      setReviewedAddress((await checkAddress({ address }).unwrap()).formattedAddress);
    },
    getFieldError: (error) => getAddressError(t, error),
  });

  function closeReview(): void {
    setReviewedAddress(undefined);
    setSubmitError(undefined);
  }

  function returnToDesign(): void {
    closeReview();
    setStep('design');
  }

  async function placeOrder(): Promise<Order | undefined> {
    const { address, ...design } = formik.values;
    setSubmitError(undefined);
    const { data, error } = await createOrder({
      orderCreate: {
        idempotencyKey,
        vehicleId,
        design: { ...design, language },
        address: toAddress(address, shippingOptions),
      },
    });
    if (data) return data;

    haptics.error();
    if (getInvalidFields(error).includes('label')) {
      returnToDesign();
      formik.setFieldError('label', getErrorMessage(error));
    } else {
      setSubmitError(error);
    }
  }

  return {
    formik,
    step,
    reviewedAddress,
    submitError,
    isPlacing,
    returnToDesign,
    closeReview,
    placeOrder,
  };
}
