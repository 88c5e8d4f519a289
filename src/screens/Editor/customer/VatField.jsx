import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import Notice from '../../../components/molecules/Notice.jsx';
import { useIsLocked } from '../../../hooks/editor/formContext.js';
import useVatLookup from '../../../hooks/editor/useVatLookup.js';
import FormField from '../FormField.jsx';
import CustomerList from './CustomerList.jsx';

const HELP_TEXT_STATUSES = ['blank', 'searching', 'known'];

const renderSpinner = ({ color }) => <ActivityIndicator aria-hidden color={color} />;

export default function VatField(props) {
  const { t } = useTranslation();
  const { customer, isAddressMoved, undoFill, lookUpVat, lookUpVatIfNameEmpty, ...lookup } = useVatLookup();
  const status = useIsLocked() ? null : lookup.status;

  return (
    <>
      <FormField
        {...props}
        help={HELP_TEXT_STATUSES.includes(status) ? t(`editor.lookup.${status}`) : undefined}
        action={{
          icon: status === 'searching' ? renderSpinner : 'magnify',
          label: t('editor.lookup.action'),
          onPress: lookUpVat,
        }}
        onChange={lookUpVatIfNameEmpty}
      />
      {status === 'known' && (
        <>
          <CustomerList customers={[customer]} />
          <Button kind="text" onPress={() => lookUpVat({ skipLocal: true })}>
            {t('editor.lookup.inRegistry')}
          </Button>
        </>
      )}
      {status === 'unavailable' && <Notice tone="warning">{t('editor.lookup.unavailable')}</Notice>}
      {status === 'filled' && (
        <Notice tone="success" action={undoFill && { label: t('common.undo'), onPress: undoFill }}>
          {t(isAddressMoved ? 'editor.lookup.filledAndMoved' : 'editor.lookup.filled')}
        </Notice>
      )}
    </>
  );
}
