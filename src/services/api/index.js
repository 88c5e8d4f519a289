import { createClient } from './client.js';
import { createLogoService } from './logoService.js';
import { createRegistryService } from './registryService.js';
import { createReportService } from './reportService.js';
import { createTaskService } from './taskService.js';
import { createTechnicianService } from './technicianService.js';

/**
 * The only server that the app talks to. With no `apiUrl`, every call fails without touching the network.
 * Other options go to axios. A `link` is a company's `{ remoteCompanyId, portalToken, installationId }`.
 */
export function createBackend(options) {
  const client = createClient(options);
  return {
    hasAddress: Boolean(options.apiUrl),
    technicians: createTechnicianService(client),
    tasks: createTaskService(client),
    reports: createReportService(client),
    logos: createLogoService(client, options.apiUrl),
    registry: createRegistryService(client),
  };
}
