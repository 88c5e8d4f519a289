import { readSync } from 'node:fs';
import { createRichText } from './richText.js';
import { TableError } from './TableError.js';

const BLOCK = 32;
const CACHED_BLOCKS = 64;

/**
 * A workbook keeps its texts in one list, which for a million rows outgrows the rest of the program. So the list
 * goes to the `scratch` file in blocks. Answers a function from a text's index to the text.
 */
export async function readSharedStrings(parts, path, scratch) {
  const richText = createRichText();
  const waiting = [];
  const offsets = [0];

  async function writeBlocks(smallest) {
    const blocks = [];
    while (waiting.length >= smallest) {
      const block = JSON.stringify(waiting.splice(0, BLOCK));
      offsets.push(offsets.at(-1) + Buffer.byteLength(block));
      blocks.push(block);
    }
    await scratch.appendFile(blocks.join(''));
  }

  if (path) {
    await parts.read(path, {
      onClose: (name, text) => (name === 'si' ? waiting.push(richText.take()) : richText.onClose(name, text)),
      afterChunk: () => waiting.length >= CACHED_BLOCKS * BLOCK && writeBlocks(BLOCK),
    });
    await writeBlocks(1);
  }

  const cache = [];
  function blockAt(number) {
    const slot = number % CACHED_BLOCKS;
    if (cache[slot]?.number !== number) {
      const bytes = Buffer.allocUnsafe(offsets[number + 1] - offsets[number]);
      readSync(scratch.fd, bytes, 0, bytes.length, offsets[number]);
      cache[slot] = { number, texts: JSON.parse(bytes) };
    }
    return cache[slot].texts;
  }

  return (index) => {
    const number = Math.floor(index / BLOCK);
    const text = offsets[number + 1] ? blockAt(number)[index % BLOCK] : undefined;
    if (text === undefined) throw new TableError('unreadable');
    return text;
  };
}
