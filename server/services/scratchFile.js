import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** An open file with no name, so that nothing of it outlives `close()` or a crash. */
export async function openScratchFile() {
  const path = join(tmpdir(), `fieldslip-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}
