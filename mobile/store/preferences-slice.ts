import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { signedOut } from './session-slice';

/** Per-user choices kept on this device. Each has a default, so that older stored values parse. */
export const preferencesSchema = z.object({
  /** The saved address that the client browses from. */
  chosenAddressId: z.string().nullable().default(null),
  /** A location to browse from that is not a saved address, such as the device's position. */
  chosenLocation: z
    .object({ label: z.string(), lat: z.number(), lng: z.number() })
    .nullable()
    .default(null),
  cardSize: z.enum(['large', 'compact']).default('large'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState = preferencesSchema.parse({});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { preferencesChanged } = preferencesSlice.actions;
