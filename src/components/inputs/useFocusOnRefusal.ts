import { getIn, useFormikContext } from 'formik';
import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Effects run in tree order, so the first field to add a form's `errors` is its first invalid one. */
const focusedErrors = new WeakSet<object>();

/** Focuses the first invalid field after a submission, which scrolls its error into view. */
export function useFocusOnRefusal(name: string, input: RefObject<TextInput | null>): void {
  const { errors, isSubmitting, submitCount } = useFormikContext();
  const handledCount = useRef(submitCount);

  useEffect(() => {
    if (isSubmitting || handledCount.current === submitCount) return;
    handledCount.current = submitCount;
    if (submitCount === 0 || !getIn(errors, name) || focusedErrors.has(errors)) return;
    focusedErrors.add(errors);
    input.current?.focus();
  }, [errors, input, isSubmitting, name, submitCount]);
}
