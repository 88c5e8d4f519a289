import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import MeasuredView from '../../components/atoms/MeasuredView.jsx';
import TopBar from '../../components/organisms/TopBar.jsx';
import useLandscapeLock from '../../hooks/signing/useLandscapeLock.js';
import useSignatureForm from '../../hooks/signing/useSignatureForm.js';
import layout from '../../styles/layout.js';
import LeaveGuard from '../LeaveGuard.jsx';
import SignatureForm from './SignatureForm.jsx';
import SignerField from './SignerField.jsx';

/** Does not use `Screen`, because the pad must not resize when the keyboard opens. */
export default function SignatureScreen({ navigation, route }) {
  const { role } = route.params;
  const { t } = useTranslation();
  const { companyName, lastSigner, ink, isInkRejected, signer, save, busy, isSaved } = useSignatureForm(route.params);

  useLandscapeLock();
  // On iOS, a left-to-right stroke would otherwise trigger the swipe-back gesture.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);
  useEffect(() => {
    // For the customer, the Review screen is popped too.
    if (isSaved) navigation.pop(role === 'customer' ? 2 : 1);
  }, [isSaved, navigation, role]);

  return (
    <View style={layout.fill}>
      <TopBar title={t(`signing.signature.title.${role}`)} subtitle={companyName} onBack={navigation.goBack} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={layout.fill}>
        <MeasuredView style={layout.fill}>
          {({ width, height }) => (
            <SignatureForm
              isLandscape={width > height}
              fields={role === 'customer' && <SignerField signer={signer} lastSigner={lastSigner} />}
              ink={ink}
              isInkRejected={isInkRejected}
              busy={busy || isSaved}
              onSave={save}
            />
          )}
        </MeasuredView>
      </SafeAreaView>
      <LeaveGuard hasChanges={!isSaved && (!ink.isEmpty || signer.dirty)} />
    </View>
  );
}
