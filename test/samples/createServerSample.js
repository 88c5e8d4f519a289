// Usage: node test/samples/createServerSample.js VERSION. Needs pg_dump, and writes test/samples/server/VERSION.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { readCompanyData } from '../support/companyData.js';
import { correctionOf, photoEntry, reportDocument } from '../support/reportDocument.js';
import { startServer } from '../support/server.js';

const BUSINESS = { vatNumber: '099900015', name: 'Ξενοδοχείο Υπόδειγμα Α.Ε.', address: 'Οδός Υποδείγματος 8, Βόλος' };
const PSQL_META_COMMAND = /^\\(un)?restrict .*\n/gm;

const [version] = process.argv.slice(2);
if (!version) throw new Error('Missing argument VERSION, for example 1.1.0');
const outputDirectory = join(import.meta.dirname, 'server', version);
if (existsSync(outputDirectory)) throw new Error(`${outputDirectory} exists: a released sample is never regenerated`);

async function addTasks({ database }, { id: technicianId, companyId }) {
  const task = { companyId, technicianId, customerName: BUSINESS.name, dueAt: '2026-03-05T07:00:00Z' };
  await database.Task.bulkCreate([
    {
      ...task,
      address: BUSINESS.address,
      vatNumber: BUSINESS.vatNumber,
      phone: '210 000 0002',
      notes: 'Πρώτη\nΔεύτερη',
    },
    { ...task, technicianId: null, workType: 'maintenance', caseId: randomUUID() },
    { ...task, status: 'done', doneAt: '2026-03-05T09:00:00Z' },
    { ...task, status: 'cancelled' },
  ]);
}

/** Stores a report in each state, and returns the document of the erased one. */
async function addReports({ upload, services }, setupCode) {
  const { companyId } = setupCode;
  const invoiced = reportDocument({ sequence: 1, photos: [photoEntry('Πριν'), photoEntry('Μετά')] });
  const corrected = reportDocument({ sequence: 2 });
  const erased = reportDocument({ sequence: 4 });
  for (const document of [invoiced, corrected, erased]) await upload(setupCode, document);
  await services.reportIndex.indexPendingReports(companyId);
  await services.invoicing.markReports(companyId, [invoiced.id, corrected.id]);
  await (await services.erasurePlans.planReportErasure(companyId, erased.id)).execute();

  await upload(setupCode, correctionOf(corrected));
  await upload(setupCode, reportDocument({ sequence: 6, diagnosis: 'Πίεση <2 bar & "R32"\nC:\\ \'$1\'' }));
  await upload(setupCode, reportDocument({ sequence: 6, needsAnotherVisit: true }));
  return erased;
}

async function addSampleCompany(server, name, logoColor) {
  const { technicians } = server.services;
  const logo = await sharp({ create: { width: 16, height: 8, channels: 3, background: logoColor } })
    .png()
    .toBuffer();
  const { company, technician, officeKey, code: setupCode } = await server.addCompany({ name, logo });
  await technicians.add(company.id, { fullName: 'Μαρία Παραδείγματος' });
  const { technician: removed } = await technicians.add(company.id, { fullName: 'Γιώργος Δοκιμής' });
  await technicians.remove(company.id, removed.id);
  await server.services.series.prefixFor(technician, randomUUID());
  await addTasks(server, technician);
  const erasedDocument = await addReports(server, setupCode);

  const login = { officeKey, setupCode, installationId: randomUUID() };
  return { login, erasedDocument, data: await readCompanyData(server, login) };
}

const server = await startServer({ env: { PUBLIC_URL: 'http://localhost' } });
try {
  await server.database.RegistryEntry.create(BUSINESS);
  const companies = [
    await addSampleCompany(server, 'Δείγμα Ψυκτική Ε.Π.Ε.', 'navy'),
    await addSampleCompany(server, 'Πρότυπο Ανελκυστήρες Ο.Ε.', 'maroon'),
  ];

  // With INSERT statements and no psql meta-commands, any client can restore the dump.
  const dumpArgs = ['--inserts', '--no-owner', '--no-privileges', '--no-comments', server.env.DATABASE_URL];
  const dump = execFileSync('pg_dump', dumpArgs, { encoding: 'utf8' }).replace(PSQL_META_COMMAND, '');
  const files = (await server.storedFiles()).map((path) => [relative(server.filesDir, path), readFileSync(path)]);

  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    join(outputDirectory, 'storage.zip'),
    zipSync({ 'database.sql': Buffer.from(dump), ...Object.fromEntries(files) }),
  );
  writeFileSync(join(outputDirectory, 'expected.json'), JSON.stringify({ business: BUSINESS, companies }));
} finally {
  await server.stop();
}
