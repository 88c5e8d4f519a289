/** A desktop browser keeps running timers when its display sleeps, so no wake lock is needed. */
export default {
  keepAwake: () => () => {},
};
