import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMoney } from '../../hooks/use-money';
import { TextField, type TextFieldProps } from './text-field';

/** Holds the amount as typed. Parse it in the form's schema with core's `typedMoneySchema`. */
export function MoneyField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const { currencySymbol } = useMoney();
  return <TextField inputMode="decimal" returnKeyType="done" prefix={currencySymbol} {...props} />;
}
