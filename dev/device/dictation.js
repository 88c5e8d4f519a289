import { showOnSystemLayer } from './systemLayer.js';

const UNAVAILABLE = 'preview.speechUnavailable';

let session = null;

function end(problem) {
  if (!session) return;
  const { field, onFinal, onEnd } = session;
  session = null;
  field.remove();
  // A phone's recognizer reports its last words and its end some time after it is told to stop.
  setTimeout(() => {
    if (field.value && !problem) onFinal(field.value);
    onEnd(problem);
  });
}

/** Typing stands in for speech: the text so far is the partial result, and Enter makes it final. */
export const dictation = {
  availability: async () => (sessionStorage.getItem(UNAVAILABLE) ? 'unavailable' : 'available'),

  async start({ language, onPartial, onFinal, onEnd }) {
    end();
    const field = showOnSystemLayer('input', {
      ariaLabel: 'Stand-in for speech',
      placeholder: 'Type what you would say, then Enter',
      lang: language,
      oninput: () => onPartial(field.value),
      onkeydown({ key }) {
        if (key !== 'Enter') return;
        onFinal(field.value);
        field.value = '';
      },
    });
    session = { field, onFinal, onEnd };
    field.focus();
  },

  stop: async () => end(),
};

export const microphone = {
  setAvailable: (available) => sessionStorage.setItem(UNAVAILABLE, available ? '' : 'yes'),

  fail(problem) {
    if (problem === 'denied') microphone.setAvailable(false);
    end(problem);
  },
};
