// Checks 10,000 sequences of the sync model in two worker threads. Set SEED to run different sequences.
import { once } from 'node:events';
import { isMainThread, Worker, workerData } from 'node:worker_threads';
import { checkSyncModel } from '../support/syncModel/index.js';

const WORKER_COUNT = 2;
const SEEDS_PER_WORKER = 10;
const SEQUENCES_PER_SEED = 500;

async function checkSeeds(firstSeed) {
  for (let seed = firstSeed; seed < firstSeed + SEEDS_PER_WORKER; seed += 1) {
    const { stepCount, reportCount } = await checkSyncModel({ seed, sequenceCount: SEQUENCES_PER_SEED });
    console.log(`seed ${seed}: ${SEQUENCES_PER_SEED} sequences, ${stepCount} steps, ${reportCount} reports`);
  }
}

async function runWorkers(firstSeed) {
  const workers = Array.from(
    { length: WORKER_COUNT },
    (_, index) => new Worker(import.meta.filename, { workerData: firstSeed + index * SEEDS_PER_WORKER }),
  );
  // once() rejects with a worker's uncaught error, which ends the process with a non-zero exit code.
  const exitCodes = await Promise.all(workers.map(async (worker) => (await once(worker, 'exit'))[0]));
  if (exitCodes.some((exitCode) => exitCode !== 0)) throw new Error(`Workers exited with codes ${exitCodes}`);

  const { user, system } = process.cpuUsage();
  const sequenceCount = WORKER_COUNT * SEEDS_PER_WORKER * SEQUENCES_PER_SEED;
  const [wallSeconds, cpuSeconds] = [process.uptime(), (user + system) / 1e6].map(Math.round);
  console.log(`${sequenceCount} sequences passed in ${wallSeconds} s (${cpuSeconds} s of CPU time)`);
}

await (isMainThread ? runWorkers(Number(process.env.SEED ?? 1)) : checkSeeds(workerData));
