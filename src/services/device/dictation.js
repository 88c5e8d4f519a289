import { requireOptionalNativeModule } from 'expo';
import { createPermission } from './permission.js';

const LOCALES = { el: 'el-GR', en: 'en-US' };
const STOP_TIMEOUT_MS = 3000;
const FAILURE_REASONS = {
  'not-allowed': 'denied',
  'language-not-supported': 'language',
  network: 'network',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

// Importing the library throws if its native module is not linked, as in Expo Go.
const recognizer = requireOptionalNativeModule('ExpoSpeechRecognition')
  ? require('expo-speech-recognition').ExpoSpeechRecognitionModule
  : null;

const permission = createPermission(
  () => recognizer.getPermissionsAsync(),
  () => recognizer.requestPermissionsAsync(),
);

let activeSession = null;
let isStopRequested = false;

function startSession({ language, onPartial, onFinal, onEnd }) {
  let stopTimer = null;
  let resolveEnded;
  const ended = new Promise((resolve) => {
    resolveEnded = resolve;
  });

  const subscriptions = [
    recognizer.addListener('result', handleResult),
    recognizer.addListener('error', handleError),
    recognizer.addListener('end', () => endSession()),
  ];

  function handleResult({ isFinal, results }) {
    const transcript = results[0]?.transcript.trim();
    if (!transcript) return;
    if (isFinal) onFinal(transcript);
    else onPartial(transcript);
  }

  // iOS emits no `end` event after some errors. Android emits an error for a normal `stop()` that follows silence.
  function handleError({ error }) {
    const isStopping = stopTimer !== null;
    endSession(isStopping ? undefined : (FAILURE_REASONS[error] ?? 'failed'));
  }

  function endSession(failureReason) {
    clearTimeout(stopTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    activeSession = null;
    resolveEnded();
    onEnd(failureReason);
  }

  function abortSession() {
    recognizer.abort();
    endSession();
  }

  function stopSession() {
    if (stopTimer === null) {
      stopTimer = setTimeout(abortSession, STOP_TIMEOUT_MS);
      recognizer.stop();
    }
    return ended;
  }

  recognizer.start({ lang: LOCALES[language], interimResults: true, continuous: true, addsPunctuation: true });
  return { stopSession };
}

export default {
  async availability() {
    if (!recognizer?.isRecognitionAvailable()) return 'unavailable';
    return (await permission.getStatus()) === 'denied' ? 'unavailable' : 'available';
  },

  async start(options) {
    isStopRequested = false;
    if ((await permission.requestAccess()) !== 'granted') {
      options.onEnd('denied');
      return;
    }
    // Recognizer events carry no session id, so the previous session must end first.
    while (activeSession) await activeSession.stopSession();
    // `stop()` can be called during the awaits above, and the microphone must then stay off.
    if (isStopRequested) options.onEnd();
    else activeSession = startSession(options);
  },

  async stop() {
    isStopRequested = true;
    await activeSession?.stopSession();
  },
};
