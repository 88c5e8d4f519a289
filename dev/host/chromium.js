import { join } from 'node:path';
import which from 'which';

const WINDOWS_FOLDERS = [process.env.LOCALAPPDATA, process.env.PROGRAMFILES, process.env['PROGRAMFILES(X86)']];

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ...WINDOWS_FOLDERS.filter(Boolean).flatMap((folder) => [
    join(folder, 'Chromium/Application/chrome.exe'),
    join(folder, 'Google/Chrome/Application/chrome.exe'),
  ]),
];

export function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  const found = (chosen ? [chosen] : CANDIDATES)
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

/** Playwright's launch options for this machine's own Chromium. */
export const chromiumOptions = (args = []) => ({ executablePath: findChromium(), args: ['--disable-quic', ...args] });
