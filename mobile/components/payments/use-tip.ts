import { calculatePercentage } from '@hearthcut/core/pricing';
import { typedMoneySchema } from '@hearthcut/core/schemas/common';
import { tipCentsSchema } from '@hearthcut/core/schemas/payments';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import * as z from 'zod';
import { useZodForm } from '../../hooks/use-zod-form';

const customTipSchema = z.object({ amount: typedMoneySchema.pipe(tipCentsSchema) });

/** A percentage of the subtotal, or a typed amount. */
type TipChoice = number | 'custom';

export interface Tip {
  choice: TipChoice;
  setChoice: (choice: TipChoice) => void;
  control: Control<z.input<typeof customTipSchema>, unknown, z.output<typeof customTipSchema>>;
  /** 0 while the custom amount is invalid. */
  tipCents: number;
  /** Calls `onValid`, unless the custom amount has an error to show. */
  submitTip: (onValid: () => Promise<void>) => Promise<void>;
}

export function useTip(subtotalCents: number): Tip {
  const [choice, setChoice] = useState<TipChoice>(0);
  const { control, handleSubmit } = useZodForm(customTipSchema, { amount: '' });
  const customTip = customTipSchema.safeParse(useWatch({ control }));
  const isCustom = choice === 'custom';

  function submitTip(onValid: () => Promise<void>): Promise<void> {
    return isCustom ? handleSubmit(onValid)() : onValid();
  }

  const tipCents = isCustom
    ? (customTip.data?.amount ?? 0)
    : calculatePercentage(subtotalCents, choice);
  return { choice, setChoice, control, tipCents, submitTip };
}
