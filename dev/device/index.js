import appState from '../../src/services/device/appState.js';
import barcodes from '../../src/services/device/barcodes.js';
import basics from '../../src/services/device/basics.js';
import documents from '../../src/services/device/documents.js';
import images from '../../src/services/device/images.js';
import { network, setAirplaneMode } from './airplaneMode.js';
import { dictation, microphone } from './dictation.js';
import display from './display.js';
import files from './files.js';
import links from './links.js';
import orientation from './orientation.js';
import PdfViewer from './PdfViewer.jsx';
import printer from './printer.js';
import { notifications, reminders } from './reminders.js';
import sharing from './sharing.js';
import { connection, loadDatabase, sqlite } from './sqlite.js';

/** The phone's own wrappers wherever their library runs in a browser, and stand-ins for the rest. */
export const device = {
  ...basics,
  appState,
  barcodes,
  documents,
  images,
  network,

  dictation,
  display,
  files,
  links,
  orientation,
  PdfViewer,
  printer,
  reminders,
  sharing,
  sqlite,
};

/** The other side of the stand-ins: what a phone's owner or its system would do to the app. */
export const controls = { connection, loadDatabase, microphone, notifications, setAirplaneMode };
