import { select } from 'd3-selection';
import { zoom, type D3ZoomEvent, type ZoomTransform } from 'd3-zoom';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { calculateMapBounds, NO_PADDING } from '../../../mobile/lib/device/map-bounds';
import { mapContainerStyles } from '../../../mobile/lib/device/map-style';
import type { MapViewProps } from '../../../mobile/lib/device/ports';
import { DraggablePin, Marker, RadiusCircle } from './overlays';
import { drawPlaceLabels } from './place-labels';
import {
  calculateFitTransform,
  MAX_SCALE,
  MIN_SCALE,
  projectPoint,
  unprojectPoint,
  type Size,
  type Vector,
} from './projection';
import { drawScenery } from './scenery';

/** A map that needs no tiles or network. Positions and distances are true; streets are invented. */
export function SchematicMap({
  accessibilityLabel,
  fitPoints,
  markers = [],
  circle,
  pin,
  isInteractive = true,
  edgePadding,
  style = mapContainerStyles.fill,
}: MapViewProps): ReactElement {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const [transform, setTransform] = useState<ZoomTransform | null>(null);
  const { north, east, south, west } = calculateMapBounds(fitPoints, circle);
  const { top, right, bottom, left } = { ...NO_PADDING, ...edgePadding };

  useLayoutEffect(() => {
    if (!surfaceRef.current || width === 0) return;
    const zoomBehavior = zoom<HTMLDivElement, unknown>()
      .scaleExtent([MIN_SCALE, MAX_SCALE])
      .clickDistance(4)
      .on('zoom', (event: D3ZoomEvent<HTMLDivElement, unknown>) => setTransform(event.transform));
    const fitTransform = calculateFitTransform(
      { north, east, south, west },
      { width, height },
      { top, right, bottom, left },
    );
    select(surfaceRef.current).call(zoomBehavior).call(zoomBehavior.transform, fitTransform);
  }, [width, height, north, east, south, west, top, right, bottom, left]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context || !transform) return;
    // Assigning the size also clears the canvas.
    context.canvas.width = width * devicePixelRatio;
    context.canvas.height = height * devicePixelRatio;
    context.scale(devicePixelRatio, devicePixelRatio);
    drawScenery(context, { width, height, transform });
    drawPlaceLabels(context, { width, height, transform });
  }, [width, height, transform]);

  function movePin(position: Vector): void {
    if (transform) pin?.onMove(unprojectPoint(transform.invert(position)));
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[mapContainerStyles.base, style, !isInteractive && mapContainerStyles.inert]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one measures zero, which must not reset the user's panning.
        if (layout.width > 0) setSize(layout);
      }}
    >
      <div ref={surfaceRef} style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
        <canvas
          ref={canvasRef}
          style={{ width, height, cursor: pin ? 'crosshair' : 'grab' }}
          onClick={({ nativeEvent }) => movePin([nativeEvent.offsetX, nativeEvent.offsetY])}
        />
        {transform && circle && <RadiusCircle circle={circle} transform={transform} />}
        {transform &&
          markers.map((marker) => (
            <Marker
              key={marker.id}
              marker={marker}
              position={transform.apply(projectPoint(marker.point))}
            />
          ))}
      </div>
      {transform && pin?.point && (
        <DraggablePin
          accessibilityLabel={pin.accessibilityLabel}
          position={transform.apply(projectPoint(pin.point))}
          onDrop={movePin}
        />
      )}
    </View>
  );
}
