import { Mutex } from 'async-mutex';
import { setIn } from 'formik';
import { createStore } from 'zustand';

/**
 * An open draft: what is typed, how much of that is on disk, and the draft's other facts. Formik's own context would
 * redraw every field on each keystroke, so each field selects what it shows from here.
 */
export default function createFormStore(drafts, { form, ...facts }) {
  const store = createStore(() => ({
    draft: facts,
    values: form,
    savedValues: form,
    saveError: null,
    shownErrors: {},
    // The field being typed in. It outlasts the focus, so that a tap on one of its suggestions lands.
    activePath: null,
    isAddingPhotos: false,
    isGone: false,
    // True from leaving the screen until the reload on return, since another screen can sign and lock the draft.
    isStale: false,
  }));
  const { getState, setState } = store;
  const reloadMutex = new Mutex();
  const finishers = new Set();
  let isAbandoned = false;

  function update(recipe, activePath = null) {
    const { draft, values } = getState();
    if (!draft.isLocked) setState({ values: recipe(values), activePath });
  }

  // `drafts` runs saves and reads in call order. A queue here would hide a pending save from a reopened editor.
  async function save() {
    const { values, savedValues, isGone } = getState();
    if (isAbandoned || isGone || values === savedValues) return true;
    try {
      await drafts.save(facts.id, values);
      setState({ savedValues: values, saveError: null });
      return true;
    } catch (saveError) {
      setState({ saveError });
      return false;
    }
  }

  async function read() {
    const stored = await drafts.get(facts.id);
    if (!stored) {
      setState({ isGone: true, saveError: null });
      return;
    }
    const { form: storedValues, ...draft } = stored;
    const { values, savedValues } = getState();
    // Unsaved typing is newer than the disk, but a locked form must show what the customer signed.
    const keepsTyping = values !== savedValues && !draft.isLocked;
    setState(keepsTyping ? { draft } : { draft, values: storedValues, savedValues: storedValues, saveError: null });
  }

  return {
    ...store,
    draftId: facts.id,
    companyId: facts.companyId,
    update,
    set: (path, value) => update((values) => setIn(values, path, value)),
    type: (path, value) => update((values) => setIn(values, path, value), path),
    reload: () => reloadMutex.runExclusive(read),

    /** Resolves to whether `values` is stored. */
    save,

    /** Saves after pending input (dictation, photos) and a pending reload have reached the form. */
    async settle() {
      await Promise.all([...finishers].map((finish) => finish()));
      await reloadMutex.waitForUnlock();
      return save();
    },

    onSettle(finish) {
      finishers.add(finish);
      return () => void finishers.delete(finish);
    },

    /** Saves nothing more: the draft is discarded, or the user agreed to leave without it. */
    abandon() {
      isAbandoned = true;
    },
  };
}
