import { useRef, useState } from 'react';
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from 'react-native';
import { followGrip, unzoomed, zoomBy, type Grip, type Zoom } from './zoom';

const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 10;
const DOUBLE_TAP_FACTOR = 2.5;

interface Zooming {
  zoom: Zoom;
  zoomBy: (factor: number) => void;
  reset: () => void;
  gestures: ViewProps;
}

/** Pinch, drag and double tap, for a view that fills the window. */
export function useZoom(): Zooming {
  const frame = useWindowDimensions();
  const [zoom, setZoom] = useState(unzoomed);
  const hold = useRef<{ start: Zoom; from: Grip; isTap: boolean }>(null);
  const lastTap = useRef(0);

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [a = nativeEvent, b = a] = nativeEvent.touches;
    const [x, y] = [(a.pageX + b.pageX - frame.width) / 2, (a.pageY + b.pageY - frame.height) / 2];
    return { x, y, spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) };
  }

  function onMove(event: GestureResponderEvent): void {
    const to = gripOf(event);
    // A finger that joins or leaves starts a new hold.
    if (!hold.current || hold.current.from.spread > 0 !== to.spread > 0) {
      hold.current = { start: zoom, from: to, isTap: false };
    }
    const { start, from } = hold.current;
    if (Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP) hold.current.isTap = false;
    setZoom(followGrip(start, from, to, frame));
  }

  function onRelease(): void {
    if (!hold.current?.isTap) return;
    const isDouble = Date.now() - lastTap.current < DOUBLE_TAP_MS;
    lastTap.current = isDouble ? 0 : Date.now();
    if (isDouble) setZoom(zoom.scale > 1 ? unzoomed : zoomBy(zoom, DOUBLE_TAP_FACTOR, frame, hold.current.from));
  }

  return {
    zoom,
    zoomBy: (factor) => setZoom(zoomBy(zoom, factor, frame)),
    reset: () => setZoom(unzoomed),
    gestures: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event) => {
        const from = gripOf(event);
        hold.current = { start: zoom, from, isTap: from.spread === 0 };
      },
      onResponderMove: onMove,
      onResponderRelease: onRelease,
    },
  };
}
