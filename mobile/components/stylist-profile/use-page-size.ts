import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface PageSize {
  width: number;
  height: number;
}

/** The size of a pager's viewport, and the `onLayout` handler that measures it. */
export function usePageSize(): [PageSize, (event: LayoutChangeEvent) => void] {
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });

  function measurePage(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen measures zero, which would reset the pager's offset.
    if (width > 0) setPageSize({ width, height });
  }

  return [pageSize, measurePage];
}
