import crc32 from 'crc-32';
import ArchiveError from '../ArchiveError.js';

// At a load factor of 0.5 only repeated or crafted keys probe this far, and they would take quadratic time.
const MAX_PROBE_COUNT = 500;

const hashKey = (key) => crc32.str(key) >>> 0;

/** A hash table from string keys to non-zero file offsets. It stores no keys, so an entry costs 16 bytes. */
export function createOffsetIndex(capacity) {
  const slotCount = capacity * 2 + 1;
  const hashes = new Uint32Array(slotCount);
  const offsets = new Uint32Array(slotCount);

  return {
    add(key, offset) {
      const hash = hashKey(key);
      let slot = hash % slotCount;
      for (let probeCount = 0; offsets[slot] !== 0; probeCount += 1) {
        if (probeCount === MAX_PROBE_COUNT) throw new ArchiveError('damaged');
        slot = (slot + 1) % slotCount;
      }
      hashes[slot] = hash;
      offsets[slot] = offset;
    },

    /** Returns the offsets of all keys with the hash of `key`. The caller compares the keys themselves. */
    findCandidates(key) {
      const hash = hashKey(key);
      const candidates = [];
      for (let slot = hash % slotCount; offsets[slot] !== 0; slot = (slot + 1) % slotCount) {
        if (hashes[slot] === hash) candidates.push(offsets[slot]);
      }
      return candidates;
    },
  };
}
