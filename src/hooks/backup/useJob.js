import { useEffect, useRef, useState } from 'react';

const IDLE = Object.freeze({ step: null, progress: 0, failure: null });

/**
 * The long step of a backup or restore that is under way, or the `failure` of the last one. `run(step, work)` hands
 * `work` the `job` that the service takes. Closing the screen stops it.
 */
export default function useJob() {
  const [state, setState] = useState(IDLE);
  const stopper = useRef(null);

  useEffect(() => () => stopper.current?.abort(), []);

  async function run(step, work) {
    if (stopper.current) return;
    stopper.current = new AbortController();
    const { signal } = stopper.current;
    const onProgress = (progress) => setState({ ...IDLE, step, progress });
    onProgress(0);
    try {
      await work({ signal, onProgress });
      setState(IDLE);
    } catch (error) {
      setState({ ...IDLE, failure: { step, error, wasStopped: signal.aborted } });
    }
    stopper.current = null;
  }

  return { ...state, run, stop: () => stopper.current?.abort() };
}
