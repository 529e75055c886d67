import { MINUTE_MS } from '@hearthcut/core/durations';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Dispute } from '@hearthcut/core/schemas/disputes';
import { LOCATION_SHARING_AFTER_START_MS } from '@hearthcut/core/travel';
import { act, render } from '@testing-library/react-native';
import { createSignedInWrapper } from '../../../test/jest/signed-in-wrapper';
import type { SharingStartResult } from '../../lib/device/ports';
import { baseApi } from '../../store/api/base-api';
import { LocationSharingProvider } from './location-sharing-provider';

jest.useFakeTimers();

function advanceClock(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app as a stylist whose job, due to start now, is already on the way. */
async function launchOnTheWay(startResult: SharingStartResult = 'started') {
  const startAt = new Date().toISOString();
  const startSharing = jest.fn().mockResolvedValue(startResult);
  const stopSharing = jest.fn();
  const stopWatching = jest.fn();
  const watchPosition = jest.fn(() => stopWatching);
  const { wrapper, store, sendRequest } = createSignedInWrapper(
    { id: 'u1', role: 'stylist' },
    {
      backgroundLocation: { startSharing, stopSharing },
      position: { watchPosition, getCurrentPosition: jest.fn() },
    },
  );
  let job: Partial<Booking> = {
    id: 'b1',
    status: 'on_the_way',
    startAt,
    endAt: startAt,
    client: { name: 'Sophie', photoUrl: null, phone: null },
    disputes: [],
  };
  sendRequest.mockImplementation(async () => ({
    items: [job],
    nextCursor: null,
  }));

  async function updateJob(changes: Partial<Booking>) {
    job = { ...job, ...changes };
    act(() => void store.dispatch(baseApi.util.invalidateTags(['BookingList'])));
    await advanceClock(MINUTE_MS);
  }

  const { unmount } = render(<LocationSharingProvider />, { wrapper });
  await advanceClock(MINUTE_MS);
  return { startSharing, stopSharing, watchPosition, stopWatching, updateJob, unmount };
}

test('resumes sharing for a job that is on the way at launch', async () => {
  const { startSharing, stopSharing, watchPosition } = await launchOnTheWay();

  expect(startSharing.mock.calls).toMatchObject([['b1', { title: 'Sharing your position' }]]);
  expect(watchPosition).toHaveBeenCalledTimes(1);
  expect(stopSharing).not.toHaveBeenCalled();
});

test.each(['arrived', 'cancelled'] as const)(
  'stops sharing when the job becomes %s',
  async (status) => {
    const { updateJob, stopSharing, stopWatching } = await launchOnTheWay();

    await updateJob({ status });

    expect(stopWatching).toHaveBeenCalled();
    expect(stopSharing).toHaveBeenCalled();
  },
);

test('stops sharing when the sharing window closes, though the job is still on the way', async () => {
  const { stopSharing, stopWatching } = await launchOnTheWay();

  await advanceClock(LOCATION_SHARING_AFTER_START_MS);

  expect(stopWatching).toHaveBeenCalled();
  expect(stopSharing).toHaveBeenCalled();
});

test('stops sharing once the stylist has made a safety report', async () => {
  const { updateJob, stopSharing, stopWatching } = await launchOnTheWay();

  await updateJob({ disputes: [{ kind: 'safety', outcome: null } as Dispute] });

  expect(stopWatching).toHaveBeenCalled();
  expect(stopSharing).toHaveBeenCalled();
});

test('leaves the background task running when the app is closed', async () => {
  const { unmount, stopSharing } = await launchOnTheWay();

  unmount();

  expect(stopSharing).not.toHaveBeenCalled();
});

test('does not ask for the permission again after it is denied', async () => {
  const { startSharing, watchPosition } = await launchOnTheWay('denied');

  expect(startSharing).toHaveBeenCalledTimes(1);
  expect(watchPosition).not.toHaveBeenCalled();
});
