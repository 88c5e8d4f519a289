import fc from 'fast-check';

/** fast-check parameters. The soak overrides them through FUZZ_SEED and FUZZ_RUN_COUNT. */
export const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200),
  endOnFailure: true,
};

/** Generates lists of splices at offsets from `offset`, which insert random bytes or one of the `fragments` strings. */
export const byteEdits = (offset, fragments) =>
  fc.array(
    fc.record({
      offset,
      deleteCount: fc.constantFrom(0, 0, 1, 1, 2, 4, 20, 200, Infinity),
      insertion: fc.oneof(fc.constant(''), fc.constantFrom(...fragments), fc.uint8Array({ maxLength: 4 })),
    }),
    { minLength: 1, maxLength: 3 },
  );

export function applyByteEdits(bytes, edits) {
  let result = Buffer.from(bytes);
  for (const { offset, deleteCount, insertion } of edits) {
    result = Buffer.concat([result.subarray(0, offset), Buffer.from(insertion), result.subarray(offset + deleteCount)]);
  }
  return result;
}
