import { useField } from 'formik';
import { type ReactElement, useState } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { type PickerOption, PickerSheet } from '../overlays/PickerSheet';
import { type SelectionRowProps, SwitchRow } from '../panels/SelectionRows';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface SelectFieldProps extends Omit<FieldFrameProps, 'children'> {
  /** The chosen option's label. */
  text: string | undefined;
  placeholder?: string;
}

/** A field that opens something, usually a sheet. It is not bound to Formik. */
export function SelectField({
  text,
  placeholder,
  trailing,
  ...props
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame
      aria-label={props.label}
      aria-valuetext={text ?? placeholder}
      accessibilityHint={props.error ?? props.hint}
      trailing={
        <>
          {trailing}
          <Icon name="chevron-down" />
        </>
      }
      {...props}
    >
      <Text color={text ? 'text' : 'textSecondary'}>{text ?? placeholder ?? ' '}</Text>
    </FieldFrame>
  );
}

interface PickerFieldProps<Value> extends Omit<SelectFieldProps, 'text'> {
  name: string;
  options: readonly PickerOption<Value>[];
}

export function PickerField<Value>({
  name,
  options,
  ...props
}: PickerFieldProps<Value>): ReactElement {
  const [{ value }, meta, helpers] = useField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        text={selectedOption?.label}
        trailing={selectedOption?.leading}
        error={meta.touched ? meta.error : undefined}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <PickerSheet
        visible={isOpen}
        title={props.label}
        options={options}
        value={value}
        onChange={helpers.setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

type SwitchFieldProps = Omit<SelectionRowProps, 'checked' | 'onChange'> & { name: string };

export function SwitchField({ name, ...props }: SwitchFieldProps): ReactElement {
  const [{ value }, , helpers] = useField<boolean>(name);
  return <SwitchRow checked={value} onChange={helpers.setValue} {...props} />;
}
