import { useEffect, useState } from 'react';
import logins from '../logins.json';
import DemoCompany from './DemoCompany.jsx';
import overrideCamera from './overrideCamera.js';
import './demoPanel.css';

/** The demo companies' setup codes and office keys, beside the phone's iframe. */
export default function DemoPanel({ apiUrl }) {
  // `{ login, image }` while a setup code replaces the phone's camera.
  const [cameraInput, setCameraInput] = useState(null);

  useEffect(() => {
    if (cameraInput) return overrideCamera(window.frames[0], cameraInput.image, () => setCameraInput(null));
  }, [cameraInput]);

  const toggleCameraInput = (login, image) => setCameraInput(cameraInput?.login === login ? null : { login, image });

  return (
    <div className="demo">
      <header>
        <h1>Try Fieldslip</h1>
        {apiUrl && (
          <a href={`${apiUrl}/sign-in`} target="_blank" rel="noreferrer">
            Open the office
          </a>
        )}
      </header>
      <ol>
        <li>Click “Show to the camera”, then “Scan QR code” on the phone. You need no real camera.</li>
        <li>Confirm, tap a task, fill it in, sign and finalize.</li>
        <li>Open the office and paste its key to see the report.</li>
      </ol>
      <label className="demo-toggle">
        <input type="checkbox" onChange={(event) => window.frames[0].preview.setAirplaneMode(event.target.checked)} />
        Airplane mode
      </label>
      {logins.map((login) => (
        <DemoCompany
          key={login.officeKey}
          login={login}
          isCameraInput={cameraInput?.login === login}
          onToggleCameraInput={(image) => toggleCameraInput(login, image)}
        />
      ))}
    </div>
  );
}
