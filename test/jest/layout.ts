import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

/** Jest has no layout engine, so `onLayout` fires only when a test fires it. */
export function fireLayout(element: Parameters<typeof fireEvent>[0]) {
  fireEvent(element, 'layout', { nativeEvent: { layout: PHONE_LAYOUT } });
}

/** LegendList renders no rows until it knows its size. Call this once the list has mounted. */
export function layOutLists() {
  screen.UNSAFE_queryAllByType(ScrollView).forEach(fireLayout);
}
