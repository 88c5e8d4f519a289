import sharp from 'sharp';

const WALLS = ['#8d9399', '#a39a8b', '#7f8c8d', '#9aa5ad', '#8a8578'];
const PIPES = ['#a9713f', '#c2c7cc', '#4f5b66'];
// Texture at every scale, as in a real photograph, so that JPEG sizes behave like a camera's.
const GRAIN_SIZES = [1, 2, 4, 8, 16, 32, 64];
const GRAIN_STRENGTH = 17;

/** Returns a seeded generator of numbers from `low` up to `high`. */
export function createRandom(seed) {
  let state = Math.imul(seed + 1, 2654435761);
  return (low = 0, high = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  };
}

const drawing = (width, height, shapes, viewBox = `0 0 ${width} ${height}`) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="xMidYMid slice">${shapes}</svg>`,
    ),
  );

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A condensing unit on a wall, with its pipes and a gauge. */
function machineRoom(random) {
  const pick = (choices) => choices[Math.floor(random(0, choices.length))];
  const pipe = () => {
    const route = `M-100 ${random(100, 900)} H${random(100, 900)} V${pick([-100, 1100])}`;
    return `<g fill="none" stroke-linejoin="round"><path d="${route}" stroke="${pick(PIPES)}" stroke-width="26"/>
      <path d="${route}" stroke="#fff" opacity=".35" stroke-width="6"/></g>`;
  };
  return `<rect width="1000" height="1000" fill="${pick(WALLS)}"/>
    <g transform="rotate(${random(-6, 6)} 500 500) translate(${random(-50, 50)} ${random(-50, 50)})">
      ${repeat(5, pipe)}
      <rect x="225" y="325" width="590" height="400" rx="16" opacity=".35"/>
      <rect x="205" y="300" width="590" height="400" rx="16" fill="#d5d6d0"/>
      <circle cx="410" cy="500" r="162" fill="#23272b"/>
      ${repeat(11, (ring) => `<circle cx="410" cy="500" r="${15 + ring * 14}" fill="none" stroke="#9b9e9c" stroke-width="3"/>`)}
      ${repeat(12, (slot) => `<rect x="615" y="${500 + slot * 14}" width="145" height="6" fill="#555a5e"/>`)}
      <circle cx="688" cy="400" r="58" fill="#f4f4f0" stroke="#30353a" stroke-width="9"/>
      <path d="M688 400 v-46" stroke="#30353a" stroke-width="5" transform="rotate(${random(-120, 120)} 688 400)"/>
    </g>`;
}

/** A JPEG that stands in for a site photo. The same seed gives the same picture. */
export async function samplePhoto({ width = 1600, height = 1200, seed = 1, quality = 80 } = {}) {
  const random = createRandom(seed);
  const pixels = await drawing(width, height, machineRoom(random), '0 0 1000 1000').removeAlpha().raw().toBuffer();
  const shade = new Float32Array(width * height);
  for (const size of GRAIN_SIZES) {
    const raw = { width: Math.ceil(width / size), height: Math.ceil(height / size), channels: 1 };
    const specks = new Uint8Array(raw.width * raw.height).map(() => random(0, 256));
    const grain = await sharp(specks, { raw })
      .resize(width, height, { fit: 'fill' })
      .extractChannel(0)
      .raw()
      .toBuffer();
    for (let at = 0; at < shade.length; at += 1) shade[at] += (grain[at] / 255 - 0.5) * GRAIN_STRENGTH;
  }
  const grainy = new Uint8ClampedArray(pixels.length);
  for (let at = 0; at < pixels.length; at += 1) grainy[at] = pixels[at] + shade[Math.floor(at / 3)];
  return sharp(grainy, { raw: { width, height, channels: 3 } })
    .jpeg({ quality })
    .toBuffer();
}

/** A wide PNG logo on a transparent ground. It holds no text, so it needs no font. */
export function sampleLogo({ width = 600, height = 300, colour = '#0b7a8f' } = {}) {
  const spoke = (turn) =>
    `<path d="M150 150 V62 M126 78 L150 100 L174 78" transform="rotate(${turn * 60} 150 150)" stroke="#fff" stroke-width="13"/>`;
  const wave = (row) =>
    `<path d="M325 ${85 + row * 65} q40 -36 80 0 t80 0 t80 0" stroke="${colour}" stroke-width="26" opacity="${1 - row * 0.3}"/>`;
  const shapes = `<circle cx="150" cy="150" r="135" fill="${colour}"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${repeat(6, spoke)}${repeat(3, wave)}</g>`;
  return drawing(600, 300, shapes).resize(width, height, { fit: 'contain', background: '#0000' }).png().toBuffer();
}

/** A PNG scrawl on a transparent ground. */
export function sampleSignature({ seed = 1 } = {}) {
  const random = createRandom(seed);
  const loop = (index) => {
    const x = 70 + index * 52;
    return ` C${x + random(30, 70)} ${random(-20, 90)} ${x - random(30, 70)} ${random(-20, 110)} ${x} ${random(110, 150)}`;
  };
  const scrawl = `<path d="M20 140${repeat(8, loop)} Q560 150 90 168" fill="none" stroke="#102c54" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>`;
  return drawing(520, 180, scrawl).png().toBuffer();
}
