import Toast from 'react-native-toast-message';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 8000;

/** `kind` is 'success', 'error' or 'info'; `action` is `{ label, onPress }`. */
export function showToast({ kind = 'info', text, action }) {
  Toast.show({
    type: kind,
    text1: text,
    props: { action },
    visibilityTime: action || kind === 'error' ? READ_AND_ACT_MS : GLANCE_MS,
  });
}
