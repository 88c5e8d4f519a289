const FRAME_SIZE = { width: 720, height: 1080 };
const IMAGE_SIZE = 400;
const FRAME_INTERVAL_MS = 100;

function drawFrame(canvas, image) {
  const context = canvas.getContext('2d');
  context.fillStyle = 'dimgray';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, (canvas.width - IMAGE_SIZE) / 2, (canvas.height - IMAGE_SIZE) / 2, IMAGE_SIZE, IMAGE_SIZE);
}

/**
 * Replaces the camera of `phoneWindow` with a video of `image`, which the app's real scanner then decodes. Calls
 * `onScannerClosed` after a scanner has opened and closed. Returns a function that removes the override.
 */
export default function overrideCamera(phoneWindow, image, onScannerClosed) {
  const { navigator, document } = phoneWindow;
  const canvas = Object.assign(document.createElement('canvas'), FRAME_SIZE);
  let hasScannerOpened = false;

  // captureStream() emits a frame only when the canvas is redrawn.
  const intervalId = setInterval(() => {
    drawFrame(canvas, image);
    if (document.querySelector('video')) hasScannerOpened = true;
    else if (hasScannerOpened) onScannerClosed();
  }, FRAME_INTERVAL_MS);

  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  navigator.permissions.query = async () => ({ state: 'granted' });
  // An open scanner either plays a real camera, or checks the permission again when the app becomes active.
  for (const video of document.querySelectorAll('video')) video.srcObject = canvas.captureStream();
  document.dispatchEvent(new Event('visibilitychange'));

  return () => {
    clearInterval(intervalId);
    delete navigator.mediaDevices.getUserMedia;
    delete navigator.permissions.query;
  };
}
