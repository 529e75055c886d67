import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { BRIXTON, ISLINGTON } from '../../../test/jest/device-fixtures';
import { fireLayout } from '../../../test/jest/layout';
import { fitToCoordinates } from '../../../test/jest/maps-mock';
import { MapView } from './map-view';
import type { MapViewProps } from './ports';

const BRIXTON_EVENT = {
  nativeEvent: { coordinate: { latitude: BRIXTON.lat, longitude: BRIXTON.lng } },
};

const pin = { point: ISLINGTON, accessibilityLabel: 'Your door', onMove: jest.fn() };

function createMap(props: Partial<MapViewProps> = {}) {
  return <MapView accessibilityLabel="Map" fitPoints={[{ ...ISLINGTON }]} {...props} />;
}

function renderReadyMap(props?: Partial<MapViewProps>) {
  render(createMap(props));
  fireLayout(screen.getByLabelText('Map'));
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
}

test('does not fit the viewport before the map has a size', () => {
  render(createMap());

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test('keeps the viewport when it renders again with equal points', () => {
  renderReadyMap();

  screen.rerender(createMap());

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('fits the viewport again when the points change', () => {
  renderReadyMap();

  screen.rerender(createMap({ fitPoints: [BRIXTON] }));

  expect(fitToCoordinates).toHaveBeenCalledTimes(2);
});

test('reports a press on a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({
    markers: [
      { id: '1', point: BRIXTON, accessibilityLabel: 'Amara', children: <Text>A</Text>, onPress },
    ],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Amara' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('gives the native circle its radius in metres', () => {
  renderReadyMap({ circle: { center: ISLINGTON, radiusKm: 8 } });

  expect(screen.getByTestId('map-circle')).toHaveProp('radius', 8000);
});

test('moves the pin to a tap on the map', () => {
  renderReadyMap({ pin });

  fireEvent.press(screen.getByLabelText('Map'), BRIXTON_EVENT);

  expect(pin.onMove).toHaveBeenCalledWith(BRIXTON);
});

test('moves the pin to the end of a drag', () => {
  renderReadyMap({ pin });

  fireEvent(screen.getByLabelText('Your door'), 'dragEnd', BRIXTON_EVENT);

  expect(pin.onMove).toHaveBeenCalledWith(BRIXTON);
});
