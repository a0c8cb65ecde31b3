export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface Frame {
  width: number;
  height: number;
}

/** Where the fingers are, from the middle of the frame, and how far apart: 0 for one finger. */
export interface Grip {
  x: number;
  y: number;
  spread: number;
}

export const MOST_SCALE = 6;
export const unzoomed: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Keeps the point that was under the fingers under them, as far as the photo's edges allow. */
export function followGrip(start: Zoom, from: Grip, to: Grip, { width, height }: Frame): Zoom {
  const scale = clamp(start.scale * (from.spread > 0 ? to.spread / from.spread : 1), 1, MOST_SCALE);
  const along = (axis: 'x' | 'y', length: number): number => {
    const slack = (length * (scale - 1)) / 2;
    return clamp(to[axis] - ((from[axis] - start[axis]) * scale) / start.scale, -slack, slack);
  };
  return { scale, x: along('x', width), y: along('y', height) };
}

export function zoomBy(start: Zoom, factor: number, frame: Frame, at = { x: 0, y: 0 }): Zoom {
  return followGrip(start, { ...at, spread: 1 }, { ...at, spread: factor }, frame);
}
