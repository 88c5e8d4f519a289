// Preload with --import. It samples because, on Linux, resourceUsage().maxRSS starts at the parent process's size.
import { writeSync } from 'node:fs';

const SAMPLE_INTERVAL_MS = 10;

let peakBytes = 0;

function sampleMemory() {
  peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
}

setInterval(sampleMemory, SAMPLE_INTERVAL_MS).unref();
process.on('exit', () => {
  sampleMemory();
  writeSync(process.stdout.fd, `Peak RSS: ${peakBytes / 1024 / 1024} MB\n`);
});
