import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cropOf, moveFrame, resizeFrame, WHOLE_PICTURE } from '../../../src/helpers/cropFrame.js';

const WIDE = { width: 1200, height: 200 };

test('an untouched frame keeps the whole of a wide logo', () => {
  assert.deepEqual(cropOf(WHOLE_PICTURE, WIDE), { originX: 0, originY: 0, ...WIDE });
});

test('a frame that is pushed past an edge keeps its size', () => {
  const half = resizeFrame(WHOLE_PICTURE, ['right', 'bottom'], { x: -0.5, y: -0.5 });
  assert.deepEqual(cropOf(moveFrame(half, { x: 3, y: -3 }), WIDE), {
    originX: 600,
    originY: 0,
    width: 600,
    height: 100,
  });
});

test('no series of drags gives a crop that is empty or outside the picture', () => {
  const share = fc.integer({ min: -1500, max: 1500 }).map((thousandths) => thousandths / 1000);
  const corner = fc.tuple(fc.constantFrom('left', 'right'), fc.constantFrom('top', 'bottom'));
  const drags = fc.array(fc.record({ corner: fc.option(corner), x: share, y: share }));
  const side = fc.integer({ min: 1, max: 2000 });
  const apply = (frame, drag) => (drag.corner ? resizeFrame(frame, drag.corner, drag) : moveFrame(frame, drag));

  const staysInside = fc.property(drags, side, side, (series, width, height) => {
    const crop = cropOf(series.reduce(apply, WHOLE_PICTURE), { width, height });
    assert.ok(Object.values(crop).every(Number.isInteger));
    assert.ok(crop.originX >= 0 && crop.width >= 1 && crop.originX + crop.width <= width);
    assert.ok(crop.originY >= 0 && crop.height >= 1 && crop.originY + crop.height <= height);
  });
  fc.assert(staysInside, { seed: 1, numRuns: 1000 });
});
