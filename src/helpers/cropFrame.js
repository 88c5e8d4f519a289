// A frame's edges are shares of the picture's width and height, so it holds at any size on screen.
export const WHOLE_PICTURE = Object.freeze({ left: 0, top: 0, right: 1, bottom: 1 });
const SMALLEST_SHARE = 0.05;

const clamp = (value, lowest, highest) => Math.min(Math.max(value, lowest), highest);

/** Slides the whole frame, which stops at the picture's edges. */
export function moveFrame({ left, top, right, bottom }, { x, y }) {
  const across = clamp(x, -left, 1 - right);
  const down = clamp(y, -top, 1 - bottom);
  return { left: left + across, top: top + down, right: right + across, bottom: bottom + down };
}

/** Drags the named edges, none of which passes its opposite. */
export function resizeFrame(frame, edges, { x, y }) {
  const dragged = {
    left: clamp(frame.left + x, 0, frame.right - SMALLEST_SHARE),
    top: clamp(frame.top + y, 0, frame.bottom - SMALLEST_SHARE),
    right: clamp(frame.right + x, frame.left + SMALLEST_SHARE, 1),
    bottom: clamp(frame.bottom + y, frame.top + SMALLEST_SHARE, 1),
  };
  return { ...frame, ...Object.fromEntries(edges.map((edge) => [edge, dragged[edge]])) };
}

/** The frame in whole pixels. It is never empty and never outside the picture, which a phone would refuse. */
export function cropOf(frame, { width, height }) {
  const originX = clamp(Math.round(frame.left * width), 0, width - 1);
  const originY = clamp(Math.round(frame.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(frame.right * width), originX + 1, width) - originX,
    height: clamp(Math.round(frame.bottom * height), originY + 1, height) - originY,
  };
}
