import { foldText } from '@fieldslip/rules';
import { requireFound } from './requestHelpers.js';
import { ID_PARAM, NO_INPUT, objectSchema, STRING } from './schemas.js';

const body = objectSchema({ reportCount: { type: 'integer' }, companyName: STRING }, ['reportCount']);
const COUNT_CHANGED_FLASH = { key: 'erase.countChanged', tone: 'warning' };

export default async function erasureRoutes(app) {
  const { customers, erasurePlans, reportDetails, tasks } = app.services;

  /** Adds a confirmation page and its POST. `loadTarget` returns `{ plan, name, exportFilter, section, backUrl }`. */
  function addErasureRoutes(scope, url, schema, loadTarget) {
    app.get(url, { schema }, async (request, reply) =>
      reply.renderPage('erase', { scope, ...(await loadTarget(request)) }),
    );

    app.post(url, { schema: { ...schema, body } }, async (request, reply) => {
      const target = await loadTarget(request);
      const viewData = { scope, ...target, values: request.body };
      if (scope === 'company' && foldText(request.body.companyName) !== foldText(target.name)) {
        return reply.code(400).renderPage('erase', { ...viewData, errors: { companyName: 'erase.company.wrongName' } });
      }
      if (request.body.reportCount !== target.plan.counts.reports) {
        return reply.code(409).renderPage('erase', { ...viewData, flash: COUNT_CHANGED_FLASH });
      }
      await target.plan.execute();
      // The company's sessions are deleted with it, so there is none to hold a flash message.
      if (scope === 'company') return reply.redirectTo('/?erased=1');
      return reply.redirectTo(`/office/${target.section}`, { key: `erase.${scope}.done` });
    });
  }

  addErasureRoutes('report', '/reports/:id/erase', ID_PARAM, async ({ company, params: { id } }) => {
    const report = requireFound(await reportDetails.getReportWithRelated(company.id, id));
    const plan = await erasurePlans.planReportErasure(company.id, report.id);
    return {
      plan,
      report,
      name: report.number,
      exportFilter: { report: id },
      section: 'reports',
      backUrl: `/office/reports/${id}`,
    };
  });

  addErasureRoutes('customer', '/reports/:id/erase-customer', ID_PARAM, async ({ company, params: { id } }) => {
    const customer = requireFound(await customers.findByReport(company.id, id));
    const plan = await erasurePlans.planCustomerErasure(company.id, customer);
    return {
      plan,
      customer,
      name: customer.name,
      exportFilter: { customer: id },
      section: 'reports',
      backUrl: `/office/reports/${id}`,
    };
  });

  addErasureRoutes('customer', '/tasks/:id/erase-customer', ID_PARAM, async ({ company, params: { id } }) => {
    const customer = await customers.findByTask(requireFound(await tasks.getTask(company.id, id)));
    const plan = await erasurePlans.planCustomerErasure(company.id, customer);
    const exportFilter = { customer: customer.reportIds[0] };
    return { plan, customer, name: customer.name, exportFilter, section: 'tasks', backUrl: `/office/tasks/${id}` };
  });

  addErasureRoutes('company', '/company/erase', NO_INPUT, async ({ company }) => {
    const plan = await erasurePlans.planCompanyErasure(company.id);
    return { plan, name: company.name, exportFilter: {}, section: 'company', backUrl: '/office/company' };
  });
}
