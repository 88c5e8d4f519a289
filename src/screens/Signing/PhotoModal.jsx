import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../../components/molecules/ActionBar.jsx';
import TopBar from '../../components/organisms/TopBar.jsx';
import layout from '../../styles/layout.js';

/** The frame around a photo on the whole screen. A native modal needs its own roots for gestures and dialogs. */
export default function PhotoModal({ title, subtitle, actions, footer, onClose, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.stage }]}>
        <Portal.Host>
          <KeyboardAvoidingView behavior="padding" style={layout.fill}>
            <TopBar title={title} subtitle={subtitle} actions={actions} onClose={onClose} />
            {children}
            {footer && <ActionBar bottomInset={bottom}>{footer}</ActionBar>}
          </KeyboardAvoidingView>
        </Portal.Host>
      </GestureHandlerRootView>
    </Modal>
  );
}
