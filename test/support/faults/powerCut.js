/** Returns `storage` with each file for which `isUnsynced(path)` holds truncated, emptied or lost, in rotation. */
export function damageUnsyncedFiles(storage, isUnsynced, rotation = 0) {
  const files = storage.files.flatMap(([path, bytes], index) => {
    if (!isUnsynced(path)) return [[path, bytes]];
    const outcomes = [bytes.subarray(0, Math.floor(bytes.length / 2)), Buffer.alloc(0), null];
    const remainingBytes = outcomes[(index + rotation) % outcomes.length];
    return remainingBytes ? [[path, remainingBytes]] : [];
  });
  return { ...storage, files };
}
