import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import dictation from '../../../src/services/device/dictation.js';
import { DENIED_PERMANENTLY, GRANTED } from '../support/permissions.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn(() => ({})) }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort: jest.fn(),
    addListener: jest.fn(),
    getPermissionsAsync: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  },
}));

const recognizerEvents = new EventEmitter();

async function startDictation(language = 'el') {
  const callbacks = { onPartial: jest.fn(), onFinal: jest.fn(), onEnd: jest.fn() };
  await dictation.start({ language, ...callbacks });
  return callbacks;
}

const emitResult = (transcript, isFinal) => recognizerEvents.emit('result', { isFinal, results: [{ transcript }] });

beforeEach(() => {
  jest.useFakeTimers();
  recognizer.isRecognitionAvailable.mockReturnValue(true);
  recognizer.getPermissionsAsync.mockResolvedValue(GRANTED);
  recognizer.addListener.mockImplementation((eventName, listener) => {
    recognizerEvents.on(eventName, listener);
    return { remove: () => recognizerEvents.off(eventName, listener) };
  });
});

afterEach(() => {
  recognizerEvents.emit('end');
  jest.useRealTimers();
});

describe('availability', () => {
  test('is available with a recognizer and the permission', async () => {
    expect(await dictation.availability()).toBe('available');
  });

  test('is unavailable without a recognizer', async () => {
    recognizer.isRecognitionAvailable.mockReturnValue(false);

    expect(await dictation.availability()).toBe('unavailable');
  });

  test('is unavailable if the permission is denied', async () => {
    recognizer.getPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);

    expect(await dictation.availability()).toBe('unavailable');
  });

  test('is unavailable if the native module is not linked', async () => {
    let unlinkedDictation;
    jest.isolateModules(() => {
      require('expo').requireOptionalNativeModule.mockReturnValueOnce(null);
      unlinkedDictation = require('../../../src/services/device/dictation.js').default;
    });

    expect(await unlinkedDictation.availability()).toBe('unavailable');
  });
});

describe('start', () => {
  test.each([
    ['el', 'el-GR'],
    ['en', 'en-US'],
  ])('starts continuous recognition of %s as %s', async (language, lang) => {
    await startDictation(language);

    expect(recognizer.start).toHaveBeenCalledWith({
      lang,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
  });

  test('ends with "denied" if the permission is denied', async () => {
    recognizer.getPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);
    recognizer.requestPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);

    const { onEnd } = await startDictation();

    expect(onEnd.mock.calls).toEqual([['denied']]);
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('separates interim results from final results', async () => {
    const { onPartial, onFinal } = await startDictation();

    emitResult('filter', false);
    emitResult(' filter replaced', true);

    expect(onPartial.mock.calls).toEqual([['filter']]);
    expect(onFinal.mock.calls).toEqual([['filter replaced']]);
  });

  test.each([
    ['not-allowed', 'denied'],
    ['language-not-supported', 'language'],
    ['network', 'network'],
    ['no-speech', 'noSpeech'],
    ['audio-capture', 'failed'],
  ])('ends once, and maps the error %s to %s', async (error, expectedReason) => {
    const { onEnd } = await startDictation();

    recognizerEvents.emit('error', { error });
    recognizerEvents.emit('end');

    expect(onEnd.mock.calls).toEqual([[expectedReason]]);
  });
});

describe('stop', () => {
  test('delivers a final result that arrives after the call', async () => {
    const { onFinal } = await startDictation();

    dictation.stop();
    emitResult('filter replaced', true);

    expect(onFinal).toHaveBeenCalledWith('filter replaced');
  });

  test('ignores the error that Android emits after silence', async () => {
    const { onEnd } = await startDictation();

    dictation.stop();
    recognizerEvents.emit('error', { error: 'no-speech' });

    expect(onEnd.mock.calls).toEqual([[undefined]]);
  });

  test('aborts the recognizer if no end event arrives before the timeout', async () => {
    const { onEnd } = await startDictation();

    dictation.stop();
    jest.runAllTimers();

    expect(recognizer.abort).toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('cancels a start that is still waiting for the permission', async () => {
    const starting = startDictation();

    await dictation.stop();
    const { onEnd } = await starting;

    expect(recognizer.start).not.toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});
