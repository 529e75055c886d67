import { Component } from 'react';
import { View, type ViewProps } from 'react-native';

/** react-native-maps ships no mock. These views keep their props, so tests can fire their events. */

export const fitToCoordinates = jest.fn();
export const redrawMarker = jest.fn();

export default class MapView extends Component<ViewProps> {
  fitToCoordinates = fitToCoordinates;

  override render() {
    return <View {...this.props} />;
  }
}

export class Marker extends Component<ViewProps> {
  redraw = redrawMarker;

  override render() {
    return <View accessible {...this.props} />;
  }
}

export function Circle(props: ViewProps) {
  return <View testID="map-circle" {...props} />;
}
