import { readSync } from 'node:fs';
import { createRichText } from './richText.js';
import { TableError } from './TableError.js';

const STRINGS_PER_BLOCK = 32;
const STRINGS_PER_WRITE = 2048;
const CACHED_BLOCK_COUNT = 16;
// Blocks are not JSON, because JSON.parse interns short strings such as VAT numbers, which grows the heap.
const SEPARATOR = '\0';

/** Copies the strings to `scratchFile` in blocks. Returns each block's start offset, followed by the end offset. */
async function writeStringBlocks(parts, path, scratchFile) {
  const richText = createRichText();
  const pendingStrings = [];
  const offsets = [0];

  async function flushBlocks(minStringCount) {
    const blocks = [];
    while (pendingStrings.length >= minStringCount) {
      const block = Buffer.from(pendingStrings.splice(0, STRINGS_PER_BLOCK).join(SEPARATOR));
      offsets.push(offsets.at(-1) + block.length);
      blocks.push(block);
    }
    await scratchFile.appendFile(Buffer.concat(blocks));
  }

  await parts.read(path, {
    onClose(name, text) {
      if (name === 'si') pendingStrings.push(richText.take().replaceAll(SEPARATOR, ''));
      else richText.onClose(name, text);
    },
    afterChunk: () => pendingStrings.length >= STRINGS_PER_WRITE && flushBlocks(STRINGS_PER_BLOCK),
  });
  await flushBlocks(1);
  return offsets;
}

/**
 * Returns a function from a shared string's index to its text. The table stays in `scratchFile`, because with a
 * million rows it is larger than the rest of the process.
 */
export async function readSharedStrings(parts, path, scratchFile) {
  const offsets = path ? await writeStringBlocks(parts, path, scratchFile) : [];
  const cache = [];

  function readBlock(blockIndex) {
    const slot = blockIndex % CACHED_BLOCK_COUNT;
    if (cache[slot]?.blockIndex !== blockIndex) {
      const bytes = Buffer.allocUnsafe(offsets[blockIndex + 1] - offsets[blockIndex]);
      readSync(scratchFile.fd, bytes, 0, bytes.length, offsets[blockIndex]);
      cache[slot] = { blockIndex, strings: bytes.toString().split(SEPARATOR) };
    }
    return cache[slot].strings;
  }

  return (stringIndex) => {
    const blockIndex = Math.floor(stringIndex / STRINGS_PER_BLOCK);
    const text = offsets[blockIndex + 1] ? readBlock(blockIndex)[stringIndex % STRINGS_PER_BLOCK] : undefined;
    if (text === undefined) throw new TableError('unreadable');
    return text;
  };
}
