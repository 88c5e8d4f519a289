import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import useDevice from '../useDevice.js';
import useServiceQuery from '../useServiceQuery.js';
import useSettings from '../useSettings.js';
import { useForm, useOnSettle } from './formContext.js';

const withSpeech = (text, speech) => (/\S$/.test(text) ? `${text} ${speech}` : text + speech);

function useIsSpeechAvailable() {
  const { appState, dictation } = useDevice();
  const { data, reload } = useServiceQuery(['dictation'], () => dictation.availability(), { live: false });
  // The microphone is allowed and denied in the system's settings, outside the app.
  useEffect(() => appState.subscribe((state) => state === 'active' && reload()), [appState, reload]);
  return [data === 'available', reload];
}

/** Speech into one text area at a time. `path` is the field concerned, while listening and after a `problem`. */
export default function useDictation() {
  const { dictation } = useDevice();
  const { dictationLanguage: language } = useSettings();
  const form = useForm();
  const [isAvailable, askAgain] = useIsSpeechAvailable();
  const [status, setStatus] = useState({});
  const running = useRef(null);

  const append = useCallback(
    (path, speech) => speech.trim() && form.set(path, withSpeech(form.getState().values[path], speech.trim())),
    [form],
  );

  // Words that were shown but never made final are kept too.
  const close = useCallback(
    (problem) => {
      const { path, partial } = running.current;
      running.current = null;
      append(path, partial);
      setStatus({ path, problem });
    },
    [append],
  );

  function start(path) {
    const turn = { path, partial: '', nextPath: null };
    const duringTurn = (listener) => (value) => running.current === turn && listener(value);
    const show = (partial) => {
      turn.partial = partial;
      setStatus({ path, partial, isListening: true });
    };
    const onFinal = duringTurn((speech) => {
      append(path, speech);
      show('');
    });
    const onEnd = duringTurn((problem) => {
      close(problem);
      if (problem) askAgain();
      if (turn.nextPath) start(turn.nextPath);
    });

    running.current = turn;
    show('');
    Keyboard.dismiss();
    dictation.start({ language, onPartial: duringTurn(show), onFinal, onEnd }).catch(() => onEnd('failed'));
  }

  // The recognizer's last words come after it is told to stop, so another field waits for its end.
  function toggle(path) {
    if (!running.current) return start(path);
    running.current.nextPath = path === running.current.path ? null : path;
    return dictation.stop();
  }

  useOnSettle(
    useCallback(() => {
      if (!running.current) return;
      close();
      dictation.stop();
    }, [close, dictation]),
  );

  return { ...status, isAvailable, language, toggle };
}
