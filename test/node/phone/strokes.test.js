import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildSvgPath, getBounds, hasRealStroke, trimStrokes } from '../../../src/helpers/strokes.js';

const createStroke = (...points) => ({ points });

test('a blank pad is not a signature', () => {
  assert.equal(hasRealStroke([]), false);
});

test('dots and finger jitter are not a signature', () => {
  const jitter = createStroke(...Array.from({ length: 200 }, (_, index) => [50 + (index % 7), 50 + (index % 5)]));
  assert.equal(hasRealStroke([createStroke([10, 10]), createStroke([300, 90], [301, 91]), jitter]), false);
});

test('one short line is a signature', () => {
  assert.equal(hasRealStroke([createStroke([10, 10]), createStroke([20, 40], [50, 40])]), true);
});

test('a path curves through the midpoints and ends at the last point', () => {
  const { points } = createStroke([0, 0], [10, 0], [10, 20]);
  assert.equal(buildSvgPath(points), 'M0 0Q0 0 5 0Q10 0 10 10L10 20');
});

test('a single point becomes a zero-length line', () => {
  assert.equal(buildSvgPath([[4, 5]]), 'M4 5L4 5');
});

test('trimmed strokes keep their aspect ratio and fill the box', () => {
  const box = { width: 640, height: 200 };
  const point = fc.tuple(fc.nat(1200), fc.nat(800));
  const signature = fc.array(fc.record({ points: fc.array(point, { minLength: 1 }) })).filter(hasRealStroke);
  fc.assert(
    fc.property(signature, (strokes) => {
      const trimmed = trimStrokes(strokes, { box, penWidth: 4 });
      const [before, after] = [getBounds(strokes), getBounds(trimmed.strokes)];
      const margins = [after.left, after.top, trimmed.width - after.right, trimmed.height - after.bottom];
      assert.ok(margins.every((margin) => margin >= 3 && margin <= 5));
      assert.equal(Math.max(trimmed.width / box.width, trimmed.height / box.height), 1);
      assert.ok(Math.abs(after.width * before.height - after.height * before.width) < 0.001);
    }),
    { seed: 7, examples: [[[createStroke([0, 9], [90, 9])]], [[createStroke([9, 0], [9, 90])]]] },
  );
});
