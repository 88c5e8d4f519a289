import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import AppError from '../helpers/AppError.js';
import { buildSvgPath, trimStrokes } from '../helpers/strokes.js';

// At least 250 dpi and a line of about 0.4 mm in the PDF, for any pad size.
const SIGNATURE_FORMAT = { box: { width: 640, height: 200 }, penWidth: 4 };
// High, because the image is compressed again for printing.
const MARKED_PHOTO_QUALITY = 85;

export const createSkiaPath = (points) => Skia.Path.MakeFromSVGString(buildSvgPath(points));

/** Draws on an offscreen raster surface, so the result is independent of any view's size or state. */
function renderImage({ width, height, strokes, background }, { format, quality }) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  if (background) canvas.drawImage(background, 0, 0);

  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const stroke of strokes) {
    paint.setColor(Skia.Color(stroke.color));
    paint.setStrokeWidth(stroke.width);
    canvas.drawPath(createSkiaPath(stroke.points), paint);
  }

  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(format, quality);
  [snapshot, surface, background].forEach((resource) => resource?.dispose());
  return bytes;
}

/** Returns the bytes of a transparent PNG, cropped to `strokes`. */
export const renderSignaturePng = (strokes) =>
  renderImage(trimStrokes(strokes, SIGNATURE_FORMAT), { format: ImageFormat.PNG });

/** Returns the bytes of a JPEG with `marks` drawn over `photoBase64`. Mark coordinates are photo pixels. */
export function renderMarkedJpeg(photoBase64, marks) {
  const background = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(photoBase64));
  if (!background) throw new AppError('errors.unreadableImage');
  const scene = { width: background.width(), height: background.height(), background, strokes: marks };
  return renderImage(scene, { format: ImageFormat.JPEG, quality: MARKED_PHOTO_QUALITY });
}
