import scaleToFit from './scaleToFit.js';

// A stroke is `{ color, width, points: [[x, y], …] }`.

// In dp: larger than the jitter of a resting finger, and smaller than an initial.
const MIN_SIGNATURE_DIAGONAL = 24;

/** Returns the SVG path command that `points[index]` adds: a curve to the midpoint between it and the previous point. */
export function buildPathSegment(points, index) {
  'worklet';
  const [x, y] = points[index];
  if (index === 0) return `M${x} ${y}`;
  const [previousX, previousY] = points[index - 1];
  return `Q${previousX} ${previousY} ${(previousX + x) / 2} ${(previousY + y) / 2}`;
}

/** Returns the SVG path command that ends a stroke at its last point. For a single point, it draws a dot. */
export function buildPathEnd(points) {
  'worklet';
  const [x, y] = points[points.length - 1];
  return `L${x} ${y}`;
}

export const buildSvgPath = (points) =>
  points.map((_, index) => buildPathSegment(points, index)).join('') + buildPathEnd(points);

export function getBounds(strokes) {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const [x, y] of strokes.flatMap(({ points }) => points)) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, right, bottom, width: right - left, height: bottom - top };
}

/** Returns false for an empty list of `strokes`, and for any number of dots. */
export const hasRealStroke = (strokes) =>
  strokes.some((stroke) => {
    const { width, height } = getBounds([stroke]);
    return Math.hypot(width, height) >= MIN_SIGNATURE_DIAGONAL;
  });

/** Crops `strokes` to their bounds and scales them to fit `box`. Returns them with the resulting `width` and `height`. */
export function trimStrokes(strokes, { box, penWidth }) {
  const bounds = getBounds(strokes);
  const scale = scaleToFit(bounds, { width: box.width - 2 * penWidth, height: box.height - 2 * penWidth });
  const transformPoint = ([x, y]) => [(x - bounds.left) * scale + penWidth, (y - bounds.top) * scale + penWidth];
  return {
    width: Math.round(bounds.width * scale + 2 * penWidth),
    height: Math.round(bounds.height * scale + 2 * penWidth),
    strokes: strokes.map(({ color, points }) => ({ color, width: penWidth, points: points.map(transformPoint) })),
  };
}
