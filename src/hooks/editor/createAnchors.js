const ABOVE_CARD = 12;
// Leaves the card's title in view above its first field.
const ABOVE_FIELD = 96;

/** The form's views by name, to scroll to one or move the focus. 'scroller' and 'content' name the page itself. */
export default function createAnchors() {
  const views = new Map();
  return {
    refFor: (name) => (view) => void (view ? views.set(name, view) : views.delete(name)),

    focus: (path) => views.get(`input:${path}`)?.focus(),

    scrollTo({ path, section }) {
      const view = views.get(path) ?? views.get(section);
      const headroom = view === views.get(section) ? ABOVE_CARD : ABOVE_FIELD;
      view?.measureLayout(views.get('content'), (left, top) =>
        views.get('scroller')?.scrollTo({ y: Math.max(0, top - headroom) }),
      );
    },
  };
}
