import { useField, useFormikContext } from 'formik';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTranslation } from '@/locales';
import { spacing } from '@/theme';
import { countCharacters } from '@/utils/characters';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldFrame } from './FieldFrame';
import { useFocusOnRefusal } from './useFocusOnRefusal';
import { IconButton } from '../buttons/IconButton';
import { useHasLargeText } from '../primitives/largeText';
import { Text } from '../primitives/Text';

/** A placeholder cannot wrap, so with large text a longer one would be cut off. */
const MAX_LARGE_PLACEHOLDER_LENGTH = 10;

interface TextFieldProps extends Omit<BaseInputProps, 'ref'> {
  /** The Formik field. */
  name: string;
  label: string;
  hint?: string;
  /** Shows a counter. It never cuts text off: the form's schema refuses a longer value. */
  limit?: number;
  /** Marks the text as visible to anyone who scans. */
  isPublic?: boolean;
  trailing?: ReactNode;
}

/** `returnKeyType="next"` focuses the next field; "go" and "send" submit the form. */
export function TextField({
  name,
  label,
  hint,
  limit,
  isPublic,
  trailing,
  placeholder = '',
  onChangeText,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormikContext();
  const [{ value = '' }, meta, helpers] = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const error = meta.touched ? meta.error : undefined;
  const note = hint ?? (isPublic ? t('common.field.public') : undefined);
  const isPlaceholderHidden =
    useHasLargeText() && placeholder.length > MAX_LARGE_PLACEHOLDER_LENGTH;
  const length = countCharacters(value.trim());

  useFocusOnRefusal(name, input);

  function handleSubmitEditing(): void {
    if (props.returnKeyType === 'next') KeyboardController.setFocusTo('next');
    if (['go', 'send'].includes(props.returnKeyType ?? '') && !isSubmitting) void submitForm();
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={note}
      hintIcon={isPublic ? 'eye-outline' : undefined}
      isFocused={isFocused}
      trailing={trailing}
      // The whole row focuses the input, which makes the touch target the row's height.
      accessible={false}
      role="none"
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      counter={
        limit !== undefined && (
          <Text
            variant="badge"
            color={length > limit ? 'error' : 'textSecondary'}
            aria-label={t('common.field.counter', { length, limit })}
          >
            {`${length}/${limit}`}
          </Text>
        )
      }
    >
      <BaseInput
        ref={input}
        aria-label={label}
        accessibilityHint={error ?? note}
        value={value}
        placeholder={isPlaceholderHidden ? undefined : placeholder}
        submitBehavior={props.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
        onChangeText={(text) => {
          void helpers.setValue(text);
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          // Changes already validate, and validating again would clear an error from the server.
          void helpers.setTouched(true, !meta.error);
        }}
        onSubmitEditing={handleSubmitEditing}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
    </FieldFrame>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
          variant="plain"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 24 },
  multiline: { minHeight: 48, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
});
