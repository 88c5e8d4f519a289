// Usage: node inspectArchiveProcess.js ARCHIVE_PATH. Prints the refusal's code and the growth in peak RSS as JSON.
import { dirname, join } from 'node:path';
import { createDiskFiles } from './diskFiles.js';
import { createMemoryDevice } from './memoryDevice.js';
import { startPhone } from './phone.js';

const archivePath = process.argv[2];
const files = createDiskFiles(join(dirname(archivePath), 'files'));
const phone = await startPhone({ device: { ...createMemoryDevice(), files } });

const initialPeakKb = process.resourceUsage().maxRSS;
const [{ reason: error }] = await Promise.allSettled([phone.backup.inspect([archivePath])]);
const memoryGrowthMb = (process.resourceUsage().maxRSS - initialPeakKb) / 1024;
console.log(JSON.stringify({ errorCode: error?.code, memoryGrowthMb }));
