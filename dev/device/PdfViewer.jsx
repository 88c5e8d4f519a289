import { useEffect, useRef, useState } from 'react';

const PDFJS = '/_host/pdfjs';
const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 8px; box-shadow: 0 1px 4px #0005';

async function drawPages(uri) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}/pdf.worker.min.mjs`;
  const pdf = await pdfjs.getDocument(uri).promise;
  const canvases = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 2 });
    const { width, height } = viewport;
    const canvas = Object.assign(document.createElement('canvas'), { width, height, style: PAGE_STYLE });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

/** The PDF's real pages, drawn by pdf.js. */
export default function PdfViewer({ uri, label }) {
  const pages = useRef(null);
  const [drawnUri, setDrawnUri] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    drawPages(uri).then((canvases) => {
      if (!isCurrent) return;
      pages.current.replaceChildren(...canvases);
      setDrawnUri(uri);
    });
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      ref={pages}
      role="document"
      aria-label={label}
      aria-busy={drawnUri !== uri}
      tabIndex={0}
      style={{ flex: '1 1 0', minHeight: 0, padding: 8, overflowY: 'auto' }}
    />
  );
}
