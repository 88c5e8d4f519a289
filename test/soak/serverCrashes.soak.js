import { runCrashScenario } from '../support/crashScenario.js';

const seed = Number(process.env.SEED ?? Date.now());
console.log(`SEED=${seed}`);
console.table(await runCrashScenario({ seed, durationSeconds: 60, uploadsPerSecond: 50 }));
