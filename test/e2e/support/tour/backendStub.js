import { sampleLogo } from '../../../support/images.js';
import { ROSTER, SETUP_CODE, TASKS } from './records.js';

/** Answers the app's backend requests inside Playwright. Set the result's `errorStatus` to make them all fail. */
export async function stubBackend(page) {
  const backend = { errorStatus: null };
  const responsesByUrl = {
    [`**${SETUP_CODE.logoUrl}`]: { contentType: 'image/png', body: await sampleLogo() },
    '**/companies/*/technicians': { json: ROSTER },
    '**/companies/*/tasks': { json: TASKS },
    '**/companies/*/reports': { status: 201, json: {} },
  };
  for (const [url, response] of Object.entries(responsesByUrl)) {
    await page.route(url, (route) =>
      route.fulfill(backend.errorStatus ? { status: backend.errorStatus, json: {} } : response),
    );
  }
  return backend;
}
