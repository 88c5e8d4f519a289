const turn = (orientation) => {
  (window.frameElement ?? document.documentElement).dataset.orientation = orientation;
};

/** Turns the desk's phone frame. A whole window keeps its shape, like a tablet that ignores the lock. */
export default {
  lockLandscape: async () => turn('landscape'),
  release: async () => turn('portrait'),
};
