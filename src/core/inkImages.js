import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import AppError from '../helpers/AppError.js';
import { smoothPath, trimStrokes } from '../helpers/strokes.js';

// About 250 dpi and a 0.4 mm line in the PDF, whatever the size of the pad.
const SIGNATURE = { box: { width: 640, height: 200 }, penWidth: 4 };
// High, because the picture is compressed once more for printing.
const MARKED_PHOTO_QUALITY = 85;

/** Draws away from the screen, so the picture depends on no view's size or state. */
function encode({ width, height, strokes, background }, ...encoding) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  if (background) canvas.drawImage(background, 0, 0);

  const pen = Skia.Paint();
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);
  for (const stroke of strokes) {
    pen.setColor(Skia.Color(stroke.color));
    pen.setStrokeWidth(stroke.width);
    canvas.drawPath(Skia.Path.MakeFromSVGString(smoothPath(stroke.points)), pen);
  }

  const picture = surface.makeImageSnapshot();
  const bytes = picture.encodeToBytes(...encoding);
  [picture, surface, background].forEach((pixels) => pixels?.dispose());
  return bytes;
}

/** A signature as a PNG trimmed to its ink, on a transparent ground. */
export const signaturePng = (strokes) => encode(trimStrokes(strokes, SIGNATURE), ImageFormat.PNG);

/** A photo, given in base64, as a JPEG with the marks burnt in. Marks are measured in the photo's pixels. */
export function markedJpeg(photo, marks) {
  const background = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(photo));
  if (!background) throw new AppError('errors.unreadableImage');
  const size = { width: background.width(), height: background.height() };
  return encode({ ...size, background, strokes: marks }, ImageFormat.JPEG, MARKED_PHOTO_QUALITY);
}
