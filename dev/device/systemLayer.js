import './systemLayer.css';

const layer = Object.assign(document.createElement('aside'), { className: 'system-layer', ariaLabel: 'Phone system' });

/** Shows an element above the app, where a phone's own system would draw. */
export function showOnSystemLayer(tag, properties) {
  if (!layer.isConnected) document.body.append(layer);
  return layer.appendChild(Object.assign(document.createElement(tag), properties));
}

/** A notification: tapping it, or its cross, takes it away. */
export function showNotice(text, { onTap, onGone } = {}) {
  const notice = showOnSystemLayer('div');
  const button = (properties) => Object.assign(document.createElement('button'), properties);
  notice.append(button({ textContent: text, onclick: onTap }), button({ textContent: '×', ariaLabel: 'Swipe away' }));
  notice.onclick = () => {
    notice.remove();
    onGone?.();
  };
  return notice;
}
