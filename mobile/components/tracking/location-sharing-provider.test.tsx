import { MINUTE_MS } from '@hearthcut/core/durations';
import type { BookingStatus } from '@hearthcut/core/lifecycle';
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
  let status: BookingStatus = 'on_the_way';
  sendRequest.mockImplementation(async () => ({
    items: [{ id: 'b1', status, startAt, endAt: startAt, client: { name: 'Sophie' } }],
    nextCursor: null,
  }));

  async function setJobStatus(nextStatus: BookingStatus) {
    status = nextStatus;
    act(() => void store.dispatch(baseApi.util.invalidateTags(['BookingList'])));
    await advanceClock(MINUTE_MS);
  }

  const { unmount } = render(<LocationSharingProvider />, { wrapper });
  await advanceClock(MINUTE_MS);
  return { startSharing, stopSharing, watchPosition, stopWatching, setJobStatus, unmount };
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
    const { setJobStatus, stopSharing, stopWatching } = await launchOnTheWay();

    await setJobStatus(status);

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
