import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsOf, hasRealStroke, smoothPath, trimStrokes } from '../../../src/helpers/strokes.js';

const stroke = (...numbers) => ({ points: numbers.flatMap((x, at) => (at % 2 ? [] : [[x, numbers[at + 1]]])) });

test('a blank pad, dots and a trembling finger are no signature, and a short line is one', () => {
  const tremble = stroke(...Array.from({ length: 400 }, (_, at) => 50 + (at % 7)));
  assert.equal(hasRealStroke([]), false);
  assert.equal(hasRealStroke([stroke(10, 10), stroke(300, 90, 301, 91), tremble]), false);
  assert.equal(hasRealStroke([stroke(10, 10), stroke(20, 40, 50, 40)]), true);
});

test('a trail is rounded at its corners and ends where the finger did', () => {
  assert.equal(smoothPath(stroke(0, 0, 10, 0, 10, 20).points), 'M0 0Q10 0 10 10L10 20');
  assert.equal(smoothPath([[4, 5]]), 'M4 5L4 5');
});

test('a trimmed signature keeps its shape and all its ink, and fills its picture', () => {
  const box = { width: 640, height: 200 };
  const point = fc.tuple(fc.nat(1200), fc.nat(800));
  const strokes = fc.array(fc.record({ points: fc.array(point, { minLength: 1 }) })).filter(hasRealStroke);
  fc.assert(
    fc.property(strokes, (drawn) => {
      const picture = trimStrokes(drawn, { box, penWidth: 4 });
      const [before, ink] = [boundsOf(drawn), boundsOf(picture.strokes)];
      const margins = [ink.left, ink.top, picture.width - ink.right, picture.height - ink.bottom];
      assert.ok(margins.every((margin) => margin >= 3 && margin <= 5));
      assert.equal(Math.max(picture.width / box.width, picture.height / box.height), 1);
      assert.ok(Math.abs(ink.width * before.height - ink.height * before.width) < 0.001);
    }),
    { seed: 7, examples: [[[stroke(0, 9, 90, 9)]], [[stroke(9, 0, 9, 90)]]] },
  );
});
