import scaleToFit from './scaleToFit.js';

// A stroke is `{ color, width, points: [[x, y], …] }`.

// In dp. A resting finger trembles less than this, and the smallest initial is larger.
const SHORTEST_REAL_STROKE = 24;

/** A smooth SVG path along a finger's trail: curves meet at the midpoints, and a single point becomes a dot. */
export function smoothPath(points) {
  'worklet';
  if (points.length === 0) return 'M0 0';
  let path = `M${points[0][0]} ${points[0][1]}`;
  for (let at = 1; at < points.length - 1; at += 1) {
    const [x, y] = points[at];
    const [nextX, nextY] = points[at + 1];
    path += `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  }
  const [lastX, lastY] = points[points.length - 1];
  return `${path}L${lastX} ${lastY}`;
}

/** The box around one or more strokes. */
export function boundsOf(strokes) {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const [x, y] of strokes.flatMap(({ points }) => points)) {
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), Math.max(bottom, y)];
  }
  return { left, top, right, bottom, width: right - left, height: bottom - top };
}

/** Neither a blank pad nor any number of dots is a signature. */
export const hasRealStroke = (strokes) =>
  strokes.some((stroke) => {
    const { width, height } = boundsOf([stroke]);
    return Math.hypot(width, height) >= SHORTEST_REAL_STROKE;
  });

/** Strokes cut out of their pad and scaled to fit a box, with the size of the picture that just holds them. */
export function trimStrokes(strokes, { box, penWidth }) {
  const bounds = boundsOf(strokes);
  const scale = scaleToFit(bounds, { width: box.width - 2 * penWidth, height: box.height - 2 * penWidth });
  const place = ([x, y]) => [(x - bounds.left) * scale + penWidth, (y - bounds.top) * scale + penWidth];
  return {
    width: Math.round(bounds.width * scale + 2 * penWidth),
    height: Math.round(bounds.height * scale + 2 * penWidth),
    strokes: strokes.map(({ color, points }) => ({ color, width: penWidth, points: points.map(place) })),
  };
}
