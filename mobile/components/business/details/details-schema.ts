import { typedMoneySchema } from '@hearthcut/core/schemas/common';
import { stylistSettingsFieldsSchema } from '@hearthcut/core/schemas/stylist-settings';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

const { bio, baseLine, travelFeeCents, timeZone } = stylistSettingsFieldsSchema.shape;

export const detailsFormSchema = z.object({
  bio,
  baseLine,
  travelFeeCents: typedMoneySchema.pipe(travelFeeCents),
  timeZone,
});

export type DetailsControl = Control<
  z.input<typeof detailsFormSchema>,
  unknown,
  z.output<typeof detailsFormSchema>
>;
