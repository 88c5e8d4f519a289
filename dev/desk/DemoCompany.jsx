import { toDataURL } from 'qrcode';
import { useEffect, useRef, useState } from 'react';

/** One demo company: the QR image of the selected technician's setup code, and the office key. */
export default function DemoCompany({ login: { officeKey, setupCodes }, isCameraInput, onToggleCameraInput }) {
  const [code, setCode] = useState(setupCodes[0]);
  const [imageUrl, setImageUrl] = useState();
  const imageRef = useRef(null);

  useEffect(() => {
    toDataURL(JSON.stringify(code), { errorCorrectionLevel: 'M', scale: 8 }).then(setImageUrl);
  }, [code]);

  return (
    <section className="demo-company" aria-label={code.name}>
      <img ref={imageRef} src={imageUrl} alt={`Setup code ${code.prefix}`} />
      <div>
        <h2>{code.name}</h2>
        <select aria-label="Technician" onChange={({ target }) => setCode(setupCodes[target.selectedIndex])}>
          {setupCodes.map(({ prefix }, index) => (
            <option key={prefix}>{`Technician ${index + 1} (${prefix})`}</option>
          ))}
        </select>
        <button aria-pressed={isCameraInput} onClick={() => onToggleCameraInput(imageRef.current)}>
          Show to the camera
        </button>
        <a href={imageUrl} download={`setup-code-${code.prefix}.png`}>
          Save as a picture
        </a>
      </div>
      <label>
        Office key
        <input readOnly value={officeKey} onFocus={({ target }) => target.select()} />
      </label>
    </section>
  );
}
