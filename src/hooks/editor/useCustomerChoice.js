import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createCustomerFields, getCustomerValues } from '../../services/reports/draftForms.js';
import { withCustomer } from './customerChanges.js';
import { useForm } from './formContext.js';
import useUndoOffer from './useUndoOffer.js';

/** Puts a customer from the phone into the form, or takes them out again. */
export default function useCustomerChoice() {
  const { t } = useTranslation();
  const form = useForm();
  const offerUndo = useUndoOffer();
  const merge = (fields) => form.update((values) => ({ ...values, ...fields }));

  return {
    /** What was typed stays where the record has nothing, and another address typed there becomes the work site. */
    pick(stored) {
      const { values } = form.getState();
      const typed = values.customerId ? getCustomerValues({}) : values.customer;
      const recorded = Object.fromEntries(Object.entries(stored).filter(([, value]) => value));
      const fields = createCustomerFields(stored, { ...typed, ...recorded });
      form.update(() => ({ ...withCustomer({ ...values, customer: typed }, fields.customer), ...fields }));
      Keyboard.dismiss();
    },

    clear() {
      const { customerId, initialCustomer, customer, siteAddress } = form.getState().values;
      merge({ ...createCustomerFields(), siteAddress: '' });
      offerUndo(t('editor.customer.cleared'), () => merge({ customerId, initialCustomer, customer, siteAddress }));
      form.anchors.focus('customer.name');
    },
  };
}
