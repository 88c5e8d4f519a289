import assets from '../../plugins/office/assets.js';
import backgroundIndexing from '../../plugins/office/backgroundIndexing.js';
import cookies from '../../plugins/office/cookies.js';
import errorPages from '../../plugins/office/errorPages.js';
import exportSnapshots from '../../plugins/office/exportSnapshots.js';
import formRecovery from '../../plugins/office/formRecovery.js';
import forms from '../../plugins/office/forms.js';
import language from '../../plugins/office/language.js';
import oneTimeCredentials from '../../plugins/office/oneTimeCredentials.js';
import requireSession from '../../plugins/office/requireSession.js';
import securityHeaders from '../../plugins/office/securityHeaders.js';
import sessions from '../../plugins/office/sessions.js';
import views from '../../plugins/office/views.js';
import authenticationRoutes from './authentication.js';
import companyRoutes from './company.js';
import credentialsRoutes from './credentials.js';
import erasureRoutes from './erasure.js';
import exportRoutes from './exports.js';
import followUpRoutes from './followUps.js';
import invoicingRoutes from './invoicing.js';
import overviewRoutes from './overview.js';
import reportFileRoutes from './reportFiles.js';
import reportRoutes from './reports.js';
import taskImportRoutes from './taskImport.js';
import taskRoutes from './tasks.js';
import technicianRoutes from './technicians.js';
import welcomeRoutes from './welcome.js';

async function registerPlugins(app, plugins) {
  for (const plugin of plugins) await app.register(plugin);
}

/** Routes that read the report index, which must first include every acknowledged upload. */
async function indexedRoutes(app) {
  app.addHook('preHandler', async ({ company }) => app.services.reportIndex.indexPendingReports(company.id));
  await registerPlugins(app, [
    exportSnapshots,
    overviewRoutes,
    reportRoutes,
    exportRoutes,
    followUpRoutes,
    invoicingRoutes,
    erasureRoutes,
    companyRoutes,
  ]);
}

async function authenticatedRoutes(app) {
  await app.register(requireSession);
  await registerPlugins(app, [credentialsRoutes, technicianRoutes, taskRoutes, taskImportRoutes, reportFileRoutes]);
  await app.register(indexedRoutes);
}

async function pageRoutes(app) {
  await registerPlugins(app, [cookies, language, views, sessions, forms, formRecovery, oneTimeCredentials, errorPages]);
  await registerPlugins(app, [welcomeRoutes, authenticationRoutes]);
  await app.register(authenticatedRoutes, { prefix: '/office' });
}

/** The office portal. It sends no CORS headers and does not accept technicians' tokens. */
export default async function officeRoutes(app) {
  await registerPlugins(app, [securityHeaders, assets, backgroundIndexing, pageRoutes]);
}
