import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../../core/theme.js';
import ToastMessage from '../molecules/ToastMessage.jsx';

// Positions a toast above the tab bar and the action bar.
const BOTTOM_OFFSET = 152;

const renderToast = ({ isVisible, type, text1, props, hide }) =>
  isVisible && <ToastMessage kind={type} text={text1} action={props.action} onHide={hide} />;
const config = { success: renderToast, error: renderToast, info: renderToast };

/** Renders toasts. A native modal covers the root host, so each modal mounts its own. */
export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // react-native-toast-message avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomOffset = Math.max(bottom + BOTTOM_OFFSET, keyboardHeight + spacing.lg);
  return <Toast config={config} position="bottom" bottomOffset={bottomOffset} />;
}
