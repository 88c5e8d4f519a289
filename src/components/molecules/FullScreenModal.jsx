import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal, useTheme } from 'react-native-paper';
import layout from '../../styles/layout.js';

/** A native modal is a separate view hierarchy, so it needs its own gesture root and portal host. */
export default function FullScreenModal({ label, backgroundColor, onRequestClose, children }) {
  const { colors } = useTheme();
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: backgroundColor ?? colors.surface }]}>
        <Portal.Host>{children}</Portal.Host>
      </GestureHandlerRootView>
    </Modal>
  );
}
