const MAX_STEPS = 4;

/** Round, whole values for an axis. They take in zero and every value, since returns can make one negative. */
export function valueTicks(values: readonly number[]): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(low === 0 ? 1 : 0, ...values);
  const least = Math.max(1, (high - low) / MAX_STEPS);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** Which of `count` points get a label, evenly spaced, where there is room for `room` labels. */
export function labelledIndexes(count: number, room: number): number[] {
  const every = Math.max(1, Math.ceil((count - 1) / Math.max(1, room - 1)));
  return Array.from({ length: Math.ceil(count / every) }, (_, index) => index * every);
}

export interface ChartLayout {
  ticks: number[];
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: (index: number) => number;
  y: (value: number) => number;
  /** The point nearest to a place on the x axis. */
  indexAt: (x: number) => number;
}

export const CHART_HEIGHT = 234;
const DIGIT_WIDTH = 8;
const margin = { left: 12, right: 24, top: 12, bottom: 42 };

export function chartLayout(values: readonly number[], width: number, format: (value: number) => string): ChartLayout {
  const ticks = valueTicks(values);
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const left = margin.left + DIGIT_WIDTH * Math.max(2, ...ticks.map((tick) => format(tick).length));
  const right = width - margin.right;
  const bottom = CHART_HEIGHT - margin.bottom;
  const last = values.length - 1;
  return {
    ticks,
    left,
    right,
    top: margin.top,
    bottom,
    x: (index) => left + (right - left) * (last > 0 ? index / last : 0.5),
    y: (value) => bottom - ((bottom - margin.top) * (value - low)) / (high - low),
    indexAt: (x) => Math.max(0, Math.min(last, Math.round(((x - left) / (right - left)) * last))),
  };
}
