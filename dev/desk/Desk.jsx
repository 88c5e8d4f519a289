import { apiUrl, phoneUrl } from '../settings.js';
import DemoPanel from './DemoPanel.jsx';
import './desk.css';

/** On a wide window the app runs in a frame of its own, so its dialogs and dimensions are those of a phone. */
export default function Desk() {
  return (
    <main className="desk">
      <iframe className="desk-phone" title="Fieldslip on a phone" src={phoneUrl} />
      <aside className="desk-panel">
        <DemoPanel apiUrl={apiUrl} />
      </aside>
    </main>
  );
}
