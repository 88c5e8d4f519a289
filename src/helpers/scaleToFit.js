/** The factor that makes a shape as large as fits in a box. */
export default function scaleToFit(shape, box) {
  return Math.min(box.width / shape.width, box.height / shape.height);
}
