import type { FormikContextType } from 'formik';
import { useEffect, useState } from 'react';

import { getErrorMessage, getInvalidFields, type LabelPreview, type Language } from '@/api';
import { countCharacters } from '@/utils/characters';

import type { OrderValues } from './useOrderForm';
import { orderApi } from '../api';

const DEBOUNCE_DELAY_MS = 120;

interface LabelState {
  /** The last label that the server laid out, on each template. */
  layers: LabelPreview['layers'] | undefined;
  isRefused: boolean;
}

/** Has the server lay out the label while it is typed, and shows a refusal beside the field. */
export function useLabelPreview(
  { values, errors, setFieldError, setFieldTouched }: FormikContextType<OrderValues>,
  language: Language,
  maxLength: number,
): LabelState {
  const typedLabel = values.label.trim();
  const [label, setLabel] = useState(typedLabel);
  const { data, error, isError } = orderApi.usePreviewLabelQuery({ label, language });
  const isTooLong = countCharacters(typedLabel) > maxLength;
  const isRefused = label === typedLabel && isError && getInvalidFields(error).includes('label');

  useEffect(() => {
    if (isTooLong) return void setFieldTouched('label');
    const timer = setTimeout(() => setLabel(typedLabel), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedLabel, isTooLong, setFieldTouched]);

  // Formik clears the error whenever it validates, so it is set again while the refusal stands.
  useEffect(() => {
    if (!isRefused || errors.label) return;
    void setFieldTouched('label', true, false);
    setFieldError('label', getErrorMessage(error));
  }, [isRefused, error, errors.label, setFieldError, setFieldTouched]);

  return { layers: data?.layers, isRefused };
}
