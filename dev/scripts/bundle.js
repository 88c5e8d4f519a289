// Exports the Android and iOS bundles to dist/, and fails if they contain development code.
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '../host/expo.js';
import { ROOT_DIR } from '../host/places.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = join(ROOT_DIR, 'dist');
const REQUIRED_SOURCE = '/src/services/device/index.js';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|bench|server)\/|\/node_modules\/(react-native-web|idb-keyval|canvaskit-wasm)\//;

const readOutputJson = async (path) => JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), 'utf8'));

// The Linux build of the Hermes compiler is x64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const exportArgs = ['export', '--source-maps', 'true', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
if (!hasHermesCompiler) exportArgs.push('--no-bytecode');
await runExpo(exportArgs, { cwd: ROOT_DIR });

const { fileMetadata } = await readOutputJson('metadata.json');
for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = await readOutputJson(`${bundlePath}.map`);
  // This also verifies that source paths have the format that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes(REQUIRED_SOURCE)) throw new Error(`The ${platform} bundle is missing ${REQUIRED_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`);
  }

  const { size } = await stat(join(OUTPUT_DIRECTORY, bundlePath));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB, no development code`);
}
