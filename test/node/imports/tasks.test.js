import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { taskTemplate } from '../../../server/services/taskImport/template.js';
import { startServer } from '../../support/server.js';
import { csvOf, openWorkbook, tableWords, xlsxOf } from '../../support/tables.js';

const server = await startServer({ limits: { taskFileRows: 300 } });
after(() => server.stop());
const { taskImport, technicians } = server.services;
const { Task } = server.database;

const HEADER = ['Πελάτης', 'Ημερομηνία', 'Τεχνικός', 'ΑΦΜ', 'Είδος εργασίας'];
const preview = async (company, rows) => (await taskImport.preview(company, csvOf([HEADER, ...rows], ';'))).rows;
const save = (company, rows) =>
  taskImport.save(
    company,
    rows.map(({ task }) => task),
  );

for (const language of ['el', 'en']) {
  test(`the ${language} template, filled in, becomes a task on the phone`, async () => {
    const { company, code } = await server.addCompany();
    const workbook = await openWorkbook(await taskTemplate(await tableWords(language)));
    workbook.worksheets[0].addRow([
      'Φούρνος Δείγμα',
      'Οδός 1',
      99900015,
      2100000000,
      new Date('2027-03-05'),
      '14.30',
      'ΔΟΚΙΜΑΣΤΙΚΟΣ ΝΙΚΟΣ',
      'ΣΥΝΤΗΡΗΣΗ',
      '=κλειδί\nστο γραφείο',
    ]);
    const { rows } = await taskImport.preview(company, Buffer.from(await workbook.xlsx.writeBuffer()));
    assert.equal(await Task.count({ where: { companyId: company.id } }), 0);
    assert.equal(rows[0].technicianName, 'Νίκος Δοκιμαστικός');

    assert.deepEqual(await save(company, rows), { created: 1, duplicates: 0 });
    const [{ id, ...task }] = await (await server.call(code, `/companies/${company.id}/tasks`)).json();
    assert.deepEqual(task, {
      customerName: 'Φούρνος Δείγμα',
      address: 'Οδός 1',
      vatNumber: '099900015',
      phone: '2100000000',
      workType: 'maintenance',
      caseId: null,
      dueAt: '2027-03-05T12:30:00.000Z',
      notes: '=κλειδί\nστο γραφείο',
      status: 'open',
    });
  });
}

test('the preview names every problem of every row, in words of both languages', async () => {
  const { company } = await server.addCompany();
  await server.addCompany({ technicianName: 'Ξένος Τεχνικός' });
  for (const fullName of ['Άννα Διπλή', 'ΑΝΝΑ ΔΙΠΛΗ']) await technicians.add(company.id, { fullName });
  await technicians.remove(
    company.id,
    (await technicians.add(company.id, { fullName: 'Πρώην Τεχνικός' })).technician.id,
  );

  const rows = await preview(company, [
    ['Σωστός', '5/3/2027', '-', '', 'Training'],
    ['', '31/2/2027', 'Ξένος Τεχνικός', '099900016', 'βάψιμο'],
    ['Άλφα', '', 'Άννα Διπλή'],
    ['Βήτα', '5/3/2027', 'Πρώην Τεχνικός', '#N/A'],
  ]);
  const named = ({ field, message }) => `${field} ${message.split('.').at(-1)}`;
  assert.deepEqual(
    rows.map(({ line, problems }) => [line, ...problems.map(named).sort()]),
    [
      [2],
      [
        3,
        'customerName customerNameRequired',
        'date date',
        'technician technicianUnknown',
        'vatNumber vatCheckDigit',
        'workType workTypeUnknown',
      ],
      [4, 'date dateMissing', 'technician technicianAmbiguous'],
      [5, 'technician technicianUnknown', 'vatNumber formulaError'],
    ],
  );
  for (const t of await Promise.all(['el', 'en'].map(tableWords))) {
    for (const { message } of rows.flatMap(({ problems }) => problems)) assert.notEqual(t(message), message);
  }
});

test('a file imported twice makes no duplicates, also at once or after its tasks were edited', async () => {
  const { company } = await server.addCompany();
  const file = [
    ['Άλφα', '5/3/2027'],
    ['ΑΛΦΑ', '05.03.2027'],
    ['Άλφα', '6/3/2027'],
    ['Με το χέρι', '7/3/2027'],
  ];
  await Task.create({ companyId: company.id, customerName: 'Με το χέρι', dueAt: '2027-03-07T07:00Z' });
  const rows = await preview(company, file);
  assert.deepEqual(
    rows.map(({ isDuplicate }) => isDuplicate),
    [false, true, false, true],
  );

  const results = await Promise.all([save(company, rows), save(company, rows)]);
  assert.deepEqual(results.map(({ created }) => created).sort(), [0, 2]);
  await Task.update({ dueAt: new Date() }, { where: { companyId: company.id, customerName: 'Άλφα' } });
  assert.deepEqual(await save(company, await preview(company, file)), { created: 0, duplicates: 4 });

  const other = (await server.addCompany()).company;
  assert.deepEqual(await save(other, await preview(other, file)), { created: 3, duplicates: 1 });
});

test('the task of a technician removed since the preview goes to anyone', async () => {
  const { company, technician } = await server.addCompany();
  const rows = await preview(company, [['Άλφα', '5/3/2027', technician.fullName]]);
  await technicians.remove(company.id, technician.id);
  await save(company, rows);
  assert.equal((await Task.findOne({ where: { companyId: company.id } })).technicianId, null);
});

test('a cell merged over several rows counts for each of them', async () => {
  const { company, technician } = await server.addCompany();
  const file = await xlsxOf(
    [HEADER, ['Άλφα', '5/3/2027', technician.fullName], ['Βήτα'], ['Γάμμα', '6/3/2027']],
    (sheet) => {
      sheet.mergeCells('B2:B3');
      sheet.mergeCells('C2:C3');
    },
  );
  const { rows } = await taskImport.preview(company, file);
  assert.deepEqual(
    rows.map(({ task }) => [task.dueAt?.slice(0, 10), task.technicianId]),
    [
      ['2027-03-05', technician.id],
      ['2027-03-05', technician.id],
      ['2027-03-06', null],
    ],
  );
});

test('a file past a limit, or with no rows, is refused whole', async () => {
  const { company } = await server.addCompany();
  const refused = (file, reason) => assert.rejects(taskImport.preview(company, file), { key: `import.file.${reason}` });
  await refused(csvOf([HEADER]), 'noRows');
  await refused(csvOf([HEADER, ...Array(301).fill(['Άλφα', '5/3/2027'])]), 'tooManyRows');
  await refused(Buffer.alloc(server.config.limits.taskFileBytes + 1, 'a'), 'tooLarge');
  await refused(await xlsxOf([HEADER, ...Array(200).fill(['α'.repeat(30000), '5/3/2027'])]), 'unpacksTooLarge');
});
