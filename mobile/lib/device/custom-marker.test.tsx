import { render } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { BRIXTON } from '../../../test/jest/device-fixtures';
import { redrawMarker } from '../../../test/jest/maps-mock';
import { CustomMarker } from './custom-marker';

jest.useFakeTimers();

test('redraws a marker after a slow photo has had time to load, on Android only', () => {
  const marker = { id: '1', point: BRIXTON, accessibilityLabel: 'Amara', children: <Text>A</Text> };
  render(<CustomMarker marker={marker} />);
  jest.advanceTimersByTime(5000);
  redrawMarker.mockClear();

  jest.advanceTimersByTime(5000);

  expect(redrawMarker).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
