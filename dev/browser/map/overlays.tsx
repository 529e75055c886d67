import type { ZoomTransform } from 'd3-zoom';
import { useState, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { colors } from '../../../mobile/constants/theme';
import { calculateCircleBounds } from '../../../mobile/lib/device/map-bounds';
import { mapColors } from '../../../mobile/lib/device/map-style';
import type { MapCircle, MapMarker } from '../../../mobile/lib/device/ports';
import { projectPoint, type Vector } from './projection';

interface RadiusCircleProps {
  circle: MapCircle;
  transform: ZoomTransform;
}

export function RadiusCircle({ circle, transform }: RadiusCircleProps): ReactElement {
  const eastEdge = { lat: circle.center.lat, lng: calculateCircleBounds(circle).east };
  const [centerX, centerY] = transform.apply(projectPoint(circle.center));
  const [eastX] = transform.apply(projectPoint(eastEdge));
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    >
      <circle
        cx={centerX}
        cy={centerY}
        r={eastX - centerX}
        fill={mapColors.circleFill}
        stroke={mapColors.circleStroke}
        strokeWidth={2}
      />
    </svg>
  );
}

interface MarkerProps {
  marker: MapMarker;
  position: Vector;
}

export function Marker({ marker, position }: MarkerProps): ReactElement {
  const { accessibilityLabel, onPress, children } = marker;
  const style: CSSProperties = {
    position: 'absolute',
    left: position[0],
    top: position[1],
    display: 'flex',
    width: 'max-content',
    padding: 0,
    border: 0,
    background: 'none',
    transform: 'translate(-50%, -50%)',
  };

  return onPress ? (
    <button
      aria-label={accessibilityLabel}
      style={{ ...style, cursor: 'pointer' }}
      onClick={() => onPress()}
    >
      {children}
    </button>
  ) : (
    <div role="img" aria-label={accessibilityLabel} style={{ ...style, pointerEvents: 'none' }}>
      {children}
    </div>
  );
}

interface DraggablePinProps {
  accessibilityLabel: string;
  position: Vector;
  onDrop: (position: Vector) => void;
}

export function DraggablePin({
  accessibilityLabel,
  position,
  onDrop,
}: DraggablePinProps): ReactElement {
  const [drag, setDrag] = useState<{ start: Vector; current: Vector } | null>(null);
  const x = position[0] + (drag ? drag.current[0] - drag.start[0] : 0);
  const y = position[1] + (drag ? drag.current[1] - drag.start[1] : 0);

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const start: Vector = [event.clientX, event.clientY];
    setDrag({ start, current: start });
  }

  return (
    <svg
      role="img"
      aria-label={accessibilityLabel}
      width={44}
      height={44}
      viewBox="0 0 44 44"
      style={{
        position: 'absolute',
        left: x,
        top: y,
        transform: 'translate(-50%, -100%)',
        cursor: drag ? 'grabbing' : 'grab',
        touchAction: 'none',
      }}
      onPointerDown={startDrag}
      onPointerMove={(event) =>
        drag && setDrag({ ...drag, current: [event.clientX, event.clientY] })
      }
      onPointerUp={() => drag && onDrop([x, y])}
      onLostPointerCapture={() => setDrag(null)}
    >
      <path
        d="M22 43C15 35 7 26 7 17a15 15 0 0 1 30 0c0 9-8 18-15 26z"
        fill={colors.accent}
        stroke={colors.ground}
        strokeWidth={2}
      />
      <circle cx={22} cy={17} r={5.5} fill={colors.text} />
    </svg>
  );
}
