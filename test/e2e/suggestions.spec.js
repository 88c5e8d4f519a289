import {
  COMPANY_WITHOUT_HISTORY,
  expect,
  FREQUENT_PART,
  KNOWN_CUSTOMER,
  KNOWN_EQUIPMENT,
  LAST_SIGNER,
  RARE_PART,
  test,
} from './support/editorFixtures.js';

const getEquipmentChip = (phone) => phone.getByRole('button', { name: KNOWN_EQUIPMENT.serial });

async function openCustomerSignature(phone, editor) {
  await editor.button('signatures.customer.title').click();
  await phone.getByRole('button', { name: 'Sign', exact: true }).click();
}

test('suggestions: parts are listed most used first, and a tap fills the row', async ({ openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.addRow('parts', { description: 'filt' });
  await expect(editor.suggestions).toContainText([FREQUENT_PART.description, RARE_PART.description]);

  await editor.suggestions.last().click();

  await expect(editor.field('description')).toHaveValue(RARE_PART.description);
  await expect(editor.field('code')).toHaveValue(RARE_PART.code);
  await expect(editor.suggestions).toHaveCount(0);
});

test('suggestions: a model from an earlier report fills the row', async ({ openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.addRow('equipment', { model: 'cold' });

  await editor.suggestions.click();

  await expect(editor.field('model')).toHaveValue(KNOWN_EQUIPMENT.model);
});

test('suggestions: an existing customer is found by part of the name', async ({ openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.enter({ name: 'παραδειγμα' });

  await editor.suggestions.click();

  await expect.poll(editor.storedForm).toMatchObject({ customer: KNOWN_CUSTOMER });
});

test('suggestions: the badge of a picked customer follows the edits', async ({ openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  const section = editor.section('customer');
  await editor.enter({ name: 'παραδειγμα' });
  await editor.suggestions.click();
  await expect(section).toContainText('Existing customer');

  await editor.enter({ name: 'Example Tavern' });
  await expect(section).toContainText(`Will rename “${KNOWN_CUSTOMER.name}”`);

  await editor.enter({ vatNumber: '' });
  await expect(section).toContainText('New customer');
});

test('suggestions: a chip adds the customer’s known equipment', async ({ phone, openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.enter(KNOWN_CUSTOMER);

  await getEquipmentChip(phone).click();

  await expect(editor.field('model')).toHaveValue(KNOWN_EQUIPMENT.model);
  await expect(editor.field('serial')).toHaveValue(KNOWN_EQUIPMENT.serial);
  await expect(getEquipmentChip(phone)).toBeHidden();
});

test('suggestions: the last signer is offered for a returning customer', async ({ phone, openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.fillIn(KNOWN_CUSTOMER);
  await openCustomerSignature(phone, editor);

  await phone.getByRole('button', { name: LAST_SIGNER }).click();

  await expect(phone.getByRole('textbox', { name: /^Signer.s name/ })).toHaveValue(LAST_SIGNER);
});

test('suggestions: nothing crosses between companies', async ({ phone, openDraftWithHistory }) => {
  const editor = await openDraftWithHistory(COMPANY_WITHOUT_HISTORY);
  await editor.fillIn({
    ...KNOWN_CUSTOMER,
    equipment: [{ serial: KNOWN_EQUIPMENT.serial }],
    parts: [{ code: FREQUENT_PART.code }],
  });
  await editor.field('quantity').fill('2');
  // The database runs statements in order, so a stored value implies that the queries before it have finished.
  await expect
    .poll(editor.storedForm)
    .toMatchObject({ equipment: [{ model: '' }], parts: [{ description: '', quantity: '2' }] });

  await editor.field('serial').clear();
  for (const [name, text] of Object.entries({ name: 'Αρτο', model: 'Cold', description: 'Filter' })) {
    await editor.field(name).fill(text);
    await expect.poll(async () => JSON.stringify(await editor.storedForm())).toContain(`"${text}"`);
    await expect(editor.suggestions).toHaveCount(0);
  }
  await expect(getEquipmentChip(phone)).toBeHidden();

  await openCustomerSignature(phone, editor);
  await expect(phone.getByRole('textbox', { name: /^Signer.s name/ })).toBeEmpty();
  await expect(phone.getByText(COMPANY_WITHOUT_HISTORY).filter({ visible: true })).toBeVisible();
  await expect(phone.getByRole('button', { name: LAST_SIGNER })).toBeHidden();
});
