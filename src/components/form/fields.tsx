// Each field binds an input to a react-hook-form `control`. The control is a prop because sheets
// render in a portal, outside any form context.
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipGroup, type Option } from '../Chip';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { SelectInput } from './SelectInput';
import { SwitchInput, type SwitchInputProps } from './SwitchInput';
import { TextInput, type TextInputProps } from './TextInput';

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type FieldProps<Values extends FieldValues, InputProps> = Binding<Values> &
  Omit<InputProps, 'value' | 'onChange'>;

type ChoiceFieldProps<Values extends FieldValues> = Binding<Values> &
  FieldFrameProps & { options: readonly Option<unknown>[] };

function useInputProps<Values extends FieldValues>(binding: Binding<Values>) {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

/** A failed submit focuses the first invalid text field, which scrolls it into view. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: FieldProps<Values, TextInputProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInput
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: ChoiceFieldProps<Values> & { placeholder?: string }) {
  return <SelectInput {...useInputProps({ control, name })} {...props} />;
}

export function PickerField<Values extends FieldValues>({
  control,
  name,
  ...props
}: ChoiceFieldProps<Values>) {
  return <PickerInput {...useInputProps({ control, name })} {...props} />;
}

export function ChipsField<Values extends FieldValues>({
  control,
  name,
  options,
  isCompact,
  ...props
}: ChoiceFieldProps<Values> & { isCompact?: boolean }) {
  const { value, onChange, error } = useInputProps({ control, name });
  return (
    <FieldFrame error={error} {...props}>
      <ChipGroup isCompact={isCompact} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, DateInputProps>) {
  return <DateInput {...useInputProps({ control, name })} {...props} />;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, SwitchInputProps>) {
  const { value, onChange } = useInputProps({ control, name });
  return <SwitchInput value={value} onChange={onChange} {...props} />;
}
