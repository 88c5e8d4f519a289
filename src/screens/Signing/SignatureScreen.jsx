import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import MeasuredView from '../../components/atoms/MeasuredView.jsx';
import TopBar from '../../components/organisms/TopBar.jsx';
import useLandscape from '../../hooks/signing/useLandscape.js';
import useSignatureForm from '../../hooks/signing/useSignatureForm.js';
import layout from '../../styles/layout.js';
import LeaveGuard from '../LeaveGuard.jsx';
import SignatureDesk from './SignatureDesk.jsx';
import SignerField from './SignerField.jsx';

/** Has a frame of its own, because the pad takes the whole screen and must not give way to the keyboard. */
export default function SignatureScreen({ navigation, route }) {
  const { role } = route.params;
  const { t } = useTranslation();
  const { companyName, lastSigner, ink, isInkRefused, signer, save, busy, isSaved } = useSignatureForm(route.params);

  useLandscape();
  // On iOS a stroke to the right would otherwise swipe the screen away.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);
  useEffect(() => {
    // The customer came through the review, which is done with too.
    if (isSaved) navigation.pop(role === 'customer' ? 2 : 1);
  }, [isSaved, navigation, role]);

  return (
    <View style={layout.fill}>
      <TopBar title={t(`signing.signature.title.${role}`)} subtitle={companyName} onBack={navigation.goBack} />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={layout.fill}>
        <MeasuredView style={layout.fill}>
          {({ width, height }) => (
            <SignatureDesk
              isWide={width > height}
              fields={role === 'customer' && <SignerField signer={signer} lastSigner={lastSigner} />}
              ink={ink}
              isInkRefused={isInkRefused}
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
