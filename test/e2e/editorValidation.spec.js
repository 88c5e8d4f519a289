import { expect, test } from './support/editorFixtures.js';
import { signAsTechnician } from './support/signing.js';

test('acceptance 7: without the customer’s signature, Finalize scrolls to the signatures', async ({
  phone,
  editor,
}) => {
  await editor.fillIn();
  await signAsTechnician(phone);
  await editor.field('name').scrollIntoViewIfNeeded();
  await expect(editor.section('signatures')).not.toBeInViewport();

  await editor.button('finalize').click();

  await expect(editor.section('signatures').getByText('The customer’s signature is missing.')).toBeInViewport();
  expect(await phone.sql('SELECT status, number FROM reports')).toEqual([{ status: 'draft', number: null }]);
});

test('validation: the customer’s signature first scrolls to the missing field', async ({ phone, editor }) => {
  await editor.fillIn({ workType: null });

  await editor.button('signatures.customer.title').click();

  await expect(phone.getByText('Choose a work type.')).toBeInViewport();
});

test('validation: an error disappears once its field is corrected', async ({ phone, editor }) => {
  const error = phone.getByText('Enter the customer’s name.');
  await editor.button('finalize').click();
  await expect(error).toBeInViewport();

  await editor.enter({ name: 'Example Hotel' });

  await expect(error).toBeHidden();
});
