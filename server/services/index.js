import { createCompanies } from './companies.js';
import { createErasure } from './erasure.js';
import { createFiles } from './files.js';
import { createPhoneTasks } from './phoneTasks.js';
import { createSeries } from './series.js';
import { createSweeper } from './sweeper.js';
import { createTaskImport } from './taskImport/index.js';
import { createTechnicians } from './technicians.js';
import { createUploads } from './uploads/index.js';

// Each gets the configuration, the database and the services above it.
const FACTORIES = {
  files: createFiles,
  series: createSeries,
  technicians: createTechnicians,
  companies: createCompanies,
  phoneTasks: createPhoneTasks,
  taskImport: createTaskImport,
  uploads: createUploads,
  sweeper: createSweeper,
  erasure: createErasure,
};

export function createServices({ config, database }) {
  const services = {};
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create({ config, database, ...services });
  return services;
}
