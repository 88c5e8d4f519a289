import { createCustomers } from './customers/index.js';
import { createErasurePlans } from './erasurePlans.js';
import { createInvoicing } from './invoicing.js';
import { createNumbering } from './numbering.js';
import { createOverview } from './overview.js';
import { createReportDetails } from './reportDetails.js';
import { createReportIndex } from './reportIndex/index.js';
import { createReportFilter } from './reportSearch/filter.js';
import { createReportSearch } from './reportSearch/index.js';
import { createSessions } from './sessions.js';
import { createTasks } from './tasks.js';

/** The services that only the office pages use. `services` is the result of `createServices`. */
export function createOfficeServices({ database, services: { erasure, technicians } }) {
  const reportIndex = createReportIndex({ database });
  const customers = createCustomers({ database });
  const numbering = createNumbering({ database });
  const reportFilter = createReportFilter({ database, customers });
  const reportSearch = createReportSearch({ database, reportFilter });

  return {
    reportIndex,
    customers,
    numbering,
    reportSearch,
    reportDetails: createReportDetails({ database }),
    invoicing: createInvoicing({ reportIndex, reportFilter }),
    tasks: createTasks({ database, technicians, reportIndex }),
    overview: createOverview({ database, numbering, reportSearch }),
    erasurePlans: createErasurePlans({ database, erasure, reportIndex, customers }),
    sessions: createSessions({ database }),
  };
}
