import appState from './appState.js';
import barcodes from './barcodes.js';
import basics from './basics.js';
import dictation from './dictation.js';
import display from './display.js';
import documents from './documents.js';
import files from './files.js';
import images from './images.js';
import links from './links.js';
import network from './network.js';
import orientation from './orientation.js';
import PdfViewer from './PdfViewer.jsx';
import printer from './printer.js';
import reminders from './reminders.js';
import sharing from './sharing.js';
import sqlite from './sqlite.js';

/**
 * The app's interface to native modules. A `path` is relative to the app's file store, and the system may purge those
 * under `cache/`. A `uri` identifies a temporary file from a picker, the image manipulator or the printer.
 */
export const device = {
  ...basics,
  appState,
  barcodes,
  dictation,
  display,
  documents,
  files,
  images,
  links,
  network,
  orientation,
  PdfViewer,
  printer,
  reminders,
  sharing,
  sqlite,
};
