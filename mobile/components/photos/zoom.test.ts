import { expect, it } from '@jest/globals';
import { followGrip, unzoomed, zoomBy } from './zoom';

const frame = { width: 400, height: 800 };

it('keeps the pinched point under the fingers, and the photo over the whole frame', () => {
  const pinched = followGrip(unzoomed, { x: 50, y: -100, spread: 80 }, { x: 50, y: -100, spread: 240 }, frame);
  expect(pinched).toEqual({ scale: 3, x: -100, y: 200 });
  const dragged = followGrip(pinched, { x: 0, y: 0, spread: 0 }, { x: 900, y: 10, spread: 0 }, frame);
  expect(dragged).toEqual({ scale: 3, x: 400, y: 210 });
  expect(zoomBy(dragged, 0.1, frame)).toEqual(unzoomed);
});
