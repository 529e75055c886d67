import { formatDecimalAmount } from '@hearthcut/core/money';
import { transferCentsSchema } from '@hearthcut/core/schemas/admin';
import { typedMoneySchema } from '@hearthcut/core/schemas/common';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useIdempotencyKey } from '../../hooks/use-idempotency-key';
import { useMoney } from '../../hooks/use-money';
import { useZodForm } from '../../hooks/use-zod-form';
import { toApiError } from '../../lib/api/api-error';
import type { Idempotent } from '../../store/api/base-api';
import { Button } from '../common/button';
import { FormError } from '../common/form-error';
import { MoneyField } from '../common/money-field';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { TextField } from '../common/text-field';

interface TransferSheetProps {
  title: string;
  message: string;
  /** The amount that the field starts with. */
  fullAmountCents: number;
  noteLabel: string;
  noteSchema: z.ZodString;
  getSubmitLabel: (formattedAmount: string) => string;
  /** The sheet closes when this resolves. When it rejects, the error shows and the input is kept. */
  onSubmit: (transfer: Idempotent<{ amountCents: number; note: string }>) => Promise<unknown>;
  onClose: () => void;
}

const amountSchema = typedMoneySchema.pipe(transferCentsSchema);

/** An amount and a note, for a refund or a payout. */
export function TransferSheet({
  title,
  message,
  fullAmountCents,
  noteLabel,
  noteSchema,
  getSubmitLabel,
  onSubmit,
  onClose,
}: TransferSheetProps): ReactNode {
  const { t } = useTranslation('admin');
  const { formatMoney } = useMoney();
  const { addIdempotencyKey, resetIdempotencyKey } = useIdempotencyKey();
  const { control, handleSubmit, showServerError } = useZodForm(
    z.object({ amountCents: amountSchema, note: noteSchema }),
    { amountCents: formatDecimalAmount(fullAmountCents), note: '' },
  );
  const { isDirty, isSubmitting } = useFormState({ control });
  const typedCents = amountSchema.safeParse(useWatch({ control, name: 'amountCents' })).data;

  function handleFailure(error: unknown): void {
    // The same key would replay the refusal. After any other failure it must be kept.
    if (toApiError(error).code === 'refund_failed') resetIdempotencyKey();
    showServerError(error);
  }
  const submitForm = handleSubmit((transfer) =>
    onSubmit(addIdempotencyKey(transfer)).then(onClose, handleFailure),
  );

  return (
    <Sheet title={title} onClose={onClose} hasUnsavedInput={isDirty}>
      <Text color="secondary">{message}</Text>
      <MoneyField control={control} name="amountCents" label={t('amount')} />
      <TextField control={control} name="note" label={noteLabel} />
      <FormError control={control} />
      <Button
        label={getSubmitLabel(typedCents ? formatMoney(typedCents) : '')}
        variant="go"
        size="large"
        onPress={submitForm}
        isLoading={isSubmitting}
        requiresNetwork
      />
    </Sheet>
  );
}
