import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, type ColorName } from '../../constants/theme';
import { BaseTextInput } from './base-text-input';
import { FieldError } from './field-error';
import { Text } from './text';

const MULTILINE_MIN_HEIGHT = 112;

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
>;

export interface TextFieldProps<Input extends FieldValues, Output> extends InputOptions {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Shows a counter. Longer text is left for the schema to refuse, so a paste is never cut short. */
  characterLimit?: number;
  prefix?: string;
  /** The colour behind the field, which the floating label needs to mask the outline. */
  backgroundColor?: ColorName;
}

/** An outlined field with a floating label, bound to a string value of a form. */
export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  prefix,
  backgroundColor = 'ground',
  ...inputOptions
}: TextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';

  return (
    <View className="gap-1">
      <TextInput
        {...inputOptions}
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        left={prefix ? <TextInput.Affix text={prefix} /> : undefined}
        render={(props) => <BaseTextInput {...props} />}
        style={{
          backgroundColor: colors[backgroundColor],
          minHeight: inputOptions.multiline ? MULTILINE_MIN_HEIGHT : undefined,
        }}
      />
      {error || hint || characterLimit ? (
        <View className="flex-row gap-3 px-1">
          <FieldError message={error?.message} />
          {hint && !error ? (
            <Text variant="meta" color="secondary" className="shrink">
              {hint}
            </Text>
          ) : null}
          {characterLimit ? (
            <Text
              variant="meta"
              color={text.length > characterLimit ? 'danger' : 'secondary'}
              className="ml-auto"
            >
              {text.length}/{characterLimit}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
