import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { signedOut } from './session-slice';

/** Per-user choices kept on this device. Each has a default, so that older stored values parse. */
export const preferencesSchema = z.object({
  /** The saved address that the client browses from. */
  chosenAddressId: z.string().nullable().default(null),
  /** Whether the client browses from the device's position despite having saved addresses. */
  isPositionChosen: z.boolean().default(false),
  /** The device's position when it was last browsed from, which keys the cached results. */
  lastPosition: z.object({ lat: z.number(), lng: z.number() }).nullable().default(null),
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
