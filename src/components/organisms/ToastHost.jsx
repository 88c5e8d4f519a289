import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useBottomBarHeight } from '../../core/bottomBars.js';
import { spacing } from '../../core/theme.js';
import ToastMessage from '../molecules/ToastMessage.jsx';

// Clears the buttons of the layouts that have no action bar, such as a side panel.
const MIN_BOTTOM_OFFSET = 152;

// The library fixes its `bottomOffset` when a toast is shown, and avoids the keyboard only on iOS. A margin also
// follows the navigation that often comes right after.
function PositionedToast(props) {
  const { bottom } = useSafeAreaInsets();
  const barHeight = useBottomBarHeight();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const marginBottom = Math.max(bottom + MIN_BOTTOM_OFFSET, barHeight + spacing.md, keyboardHeight + spacing.lg);
  return <ToastMessage {...props} style={{ marginBottom }} />;
}

const renderToast = ({ isVisible, type, text1, props, hide }) =>
  isVisible && <PositionedToast kind={type} text={text1} action={props.action} onHide={hide} />;
const config = { success: renderToast, error: renderToast, info: renderToast };

/** Renders toasts. A native modal covers the root host, so each modal mounts its own. */
export default function ToastHost() {
  return <Toast config={config} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}
