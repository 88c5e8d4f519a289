import { strFromU8 } from 'fflate';

const END_MARKER = '%%EOF';
const TAIL_BYTES = 1024;

/** Whether the file at `path` exists and has a PDF's end marker. A power cut can truncate a recently written file. */
export async function isCompletePdf(files, path) {
  if (!(await files.exists(path))) return false;
  const reader = await files.openReader(await files.uriOf(path));
  try {
    const length = Math.min(reader.size, TAIL_BYTES);
    return length > 0 && strFromU8(await reader.read(reader.size - length, length), true).includes(END_MARKER);
  } finally {
    await reader.close();
  }
}
