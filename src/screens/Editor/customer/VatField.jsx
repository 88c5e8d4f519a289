import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import Notice from '../../../components/molecules/Notice.jsx';
import { useIsLocked } from '../../../hooks/editor/formContext.js';
import useVatLookup from '../../../hooks/editor/useVatLookup.js';
import FormField from '../FormField.jsx';
import CustomerList from './CustomerList.jsx';

const SAID_AS_HELP = ['blank', 'searching', 'known'];

const spinner = ({ color }) => <ActivityIndicator aria-hidden color={color} />;

export default function VatField(props) {
  const { t } = useTranslation();
  const { customer, undo, lookUp, lookUpIfNameless, ...lookup } = useVatLookup();
  const status = useIsLocked() ? null : lookup.status;

  return (
    <>
      <FormField
        {...props}
        help={SAID_AS_HELP.includes(status) ? t(`editor.lookup.${status}`) : undefined}
        action={{
          icon: status === 'searching' ? spinner : 'magnify',
          label: t('editor.lookup.action'),
          onPress: lookUp,
        }}
        onTyped={lookUpIfNameless}
      />
      {status === 'known' && (
        <>
          <CustomerList customers={[customer]} />
          <Button kind="text" onPress={() => lookUp({ inRegistry: true })}>
            {t('editor.lookup.inRegistry')}
          </Button>
        </>
      )}
      {status === 'unavailable' && <Notice tone="warning">{t('editor.lookup.unavailable')}</Notice>}
      {status === 'filled' && (
        <Notice tone="success" action={undo && { label: t('common.undo'), onPress: undo }}>
          {t('editor.lookup.filled')}
        </Notice>
      )}
    </>
  );
}
