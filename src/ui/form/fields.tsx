import { type ReactElement, type ReactNode, type RefCallback, use, useEffect } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
  useFormContext,
} from 'react-hook-form';

import type { Day } from '@/domain/day';

import { CheckOption } from '../checkbox';
import { ChipGroup, type Option } from '../chips';
import { DateField } from '../date-field';
import { Field, type FieldProps, TextField, type TextFieldProps } from '../field';
import { SaveContext, ShownFieldsContext } from './form-sheet';

interface Bound<Values extends FieldValues, Name extends Path<Values> = Path<Values>> {
  control: Control<Values>;
  name: Name;
}

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  focusRef: RefCallback<unknown>;
}

function useBinding<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
}: Bound<Values, Name>): Binding<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  const { clearErrors } = useFormContext();
  const shownFields = use(ShownFieldsContext);
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  return {
    value: field.value as PathValue<Values, Name>,
    onChange: (value) => {
      field.onChange(value);
      if (fieldState.error) clearErrors(name);
    },
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
}

interface TextProps extends TextFieldProps {
  /** For the one field that a form needs. Elsewhere a phone's Return key only puts the keyboard away. */
  savesOnEnter?: boolean;
}

/** Holds the text as typed. Numbers and times are read on save, so that nothing typed is lost. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  savesOnEnter,
  ...props
}: Bound<Values> & TextProps): ReactElement {
  const { value, onChange, error, focusRef } = useBinding({ control, name });
  const save = use(SaveContext);
  return (
    <TextField
      ref={focusRef}
      onSubmitEditing={savesOnEnter ? save : undefined}
      value={value}
      onChangeText={onChange as (text: string) => void}
      error={error}
      {...props}
    />
  );
}

export function FormNumber<Values extends FieldValues>(props: Bound<Values> & TextProps): ReactElement {
  return <FormText inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & FieldProps & { near?: Day }): ReactElement {
  const { value, onChange, error } = useBinding({ control, name });
  return <DateField value={value} onChange={onChange as (text: string) => void} error={error} {...props} />;
}

export function FormCheck<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Pick<FieldProps, 'label' | 'hint'>): ReactElement {
  const { value, onChange, error } = useBinding({ control, name });
  return (
    <Field hideLabel label={props.label} error={error}>
      <CheckOption checked={value} onChange={onChange as (checked: boolean) => void} {...props} />
    </Field>
  );
}

interface ControlProps<Value> extends FieldProps {
  children: (value: Value, onChange: (value: Value) => void) => ReactNode;
}

/** Binds any control to a field. */
export function FormControl<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  children,
  ...props
}: Bound<Values, Name> & ControlProps<PathValue<Values, Name>>): ReactElement {
  const { value, onChange, error } = useBinding({ control, name });
  return (
    <Field error={error} {...props}>
      {children(value, onChange)}
    </Field>
  );
}

export function FormChips<Values extends FieldValues, Name extends Path<Values>>({
  options,
  oneLine,
  ...props
}: Bound<Values, Name> &
  FieldProps & { options: readonly Option<PathValue<Values, Name>>[]; oneLine?: boolean }): ReactElement {
  return (
    <FormControl {...props}>
      {(value, onChange) => (
        <ChipGroup
          label={props.label}
          options={options}
          value={value}
          onChange={onChange}
          oneLine={oneLine}
        />
      )}
    </FormControl>
  );
}
