import { AxeBuilder } from '@axe-core/playwright';
import { sampleLogo } from '../../dev/samples/pictures.js';
import { correctionOf, photoEntry } from '../support/reportDocument.js';
import { createTestOffice } from '../support/testOffice.js';
import { expect, test } from './support/fixtures.js';

const VARIANTS = {
  'English, light, desktop': { locale: 'en-GB', colorScheme: 'light' },
  'Greek, dark, phone': { locale: 'el-GR', colorScheme: 'dark', viewport: { width: 360, height: 740 } },
};

/** Adds one record in every state. Resolves to the paths of all pages that show them. */
async function populateOffice(office) {
  const original = await office.uploadReport({ photos: [photoEntry('Ο καυστήρας')], needsAnotherVisit: true });
  await office.markInvoiced(original, await office.uploadReport({ sequence: 5 }));
  const correction = await office.uploadDocument(correctionOf(original));
  await office.uploadReport({ sequence: 2 });
  const overdueTask = await office.createTask({ dueDay: '2020-01-01' });
  const cancelledTask = await office.createTask();
  await office.postForm(`/office/tasks/${cancelledTask.id}/cancel`);
  const { technician } = await office.addTechnician('Μαρία');
  await office.postForm(`/office/technicians/${technician.id}/remove`);

  return [
    ...['', '/reports', '/reports?q=none', '/tasks', '/technicians', '/company', '/company/key', '/company/erase'],
    ...['', '/erase', '/erase-customer'].map((suffix) => `/reports/${correction.id}${suffix}`),
    ...['', '/code', '/remove'].map((suffix) => `/technicians/${office.technician.id}${suffix}`),
    ...[overdueTask.id, cancelledTask.id, 'import', 'unknown'].map((suffix) => `/tasks/${suffix}`),
  ].map((path) => `/office${path}`);
}

async function checkPage(page) {
  // The pages have no frames, and legacy mode saves axe from opening a second tab for every check.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ target }) => target).join(', ')}`);
  expect.soft(findings, page.url()).toEqual([]);
  const overflowWidth = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
  expect.soft(overflowWidth, `horizontal overflow on ${page.url()}`).toBeLessThanOrEqual(0);
}

async function submitForm(page) {
  const loadEvent = page.waitForEvent('load');
  await page.locator('button.btn-accent').click();
  await loadEvent;
}

for (const [variantName, contextOptions] of Object.entries(VARIANTS)) {
  test.describe(() => {
    test.use(contextOptions);
    test.beforeEach(({ watchdog }) => watchdog.expectFailedRequest(/status of 40[04]/));

    test(`accessibility: the office's setup and empty pages (${variantName})`, async ({ page, server }) => {
      for (const path of ['/sign-in', '/']) {
        await page.goto(server.url + path);
        await checkPage(page);
      }
      await submitForm(page);
      await checkPage(page);

      await page.locator('#name').fill('Ψυκτική Αιγαίου');
      await page.locator('#technicianName').fill('Νίκος');
      await submitForm(page);
      await checkPage(page);

      for (const path of ['/office', '/office/reports', '/office/tasks', '/office/tasks/new']) {
        await page.goto(server.url + path);
        await checkPage(page);
      }
    });

    test(`accessibility: the office's pages with data (${variantName})`, async ({ page, server }) => {
      const office = await createTestOffice(server, { logo: await sampleLogo() });
      const paths = await populateOffice(office);
      await page.goto(`${server.url}/sign-in?returnTo=/office/tasks/import`);
      await page.locator('#officeKey').fill(office.officeKey);
      await submitForm(page);

      const buffer = Buffer.from('Customer,Date\nA,1/2/2030\nA,1/2/2030\nB,never\n');
      await page.locator('#file').setInputFiles({ name: 'tasks.csv', mimeType: 'text/csv', buffer });
      await submitForm(page);
      await checkPage(page);

      for (const path of paths) {
        await page.goto(server.url + path);
        await checkPage(page);
      }
    });
  });
}
