import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ToastMessage from '../molecules/ToastMessage.jsx';

// Within the thumb's reach, but clear of the tab bar and the main action.
const BOTTOM_OFFSET = 152;

const render = ({ isVisible, type, text1, props, hide }) =>
  isVisible && <ToastMessage kind={type} text={text1} action={props.action} onHide={hide} />;
const config = { success: render, error: render, info: render };

/** Where toasts appear. A native modal covers the app's host, so it mounts one of its own. */
export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}
