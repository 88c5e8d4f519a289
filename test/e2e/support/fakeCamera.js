import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT, MARGIN] = [1280, 720, 40];
const WRITER_WASM = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');

prepareZXingModule({ overrides: { wasmBinary: readFileSync(WRITER_WASM) } });

/** A PNG of a real barcode. `format` is 'QRCode' or 'Code128'. */
export async function barcodePng(text, format = 'QRCode') {
  const { image, error } = await writeBarcode(text, { format, scale: 6 });
  if (error) throw new Error(error);
  return Buffer.from(await image.arrayBuffer());
}

const videoOf = (brightness) =>
  Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);

const frameOf = (picture) =>
  sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH - 2 * MARGIN, HEIGHT - 2 * MARGIN, { fit: 'contain', background: 'white' })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();

/** A one-frame video file that Chromium, given `args`, plays as its camera. */
export async function createFakeCamera() {
  const folder = await mkdtemp(join(tmpdir(), 'fieldslip-camera-'));
  const file = join(folder, 'camera.y4m');
  const blank = videoOf(Buffer.alloc(WIDTH * HEIGHT, 96));
  await writeFile(file, blank);
  // Written in place, because a running camera holds the file open.
  const play = (video) => writeFile(file, video, { flag: 'r+' });

  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    show: async (picture) => play(videoOf(await frameOf(picture))),
    cover: () => play(blank),
    remove: () => rm(folder, { recursive: true }),
  };
}
