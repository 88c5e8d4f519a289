import { fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PdfViewer from '../../../src/services/device/PdfViewer.jsx';
import printer from '../../../src/services/device/printer.js';
import sharing from '../../../src/services/device/sharing.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/output.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test('toPdf prints on A4 and resolves to the output URI', async () => {
  expect(await printer.toPdf('<p>A1</p>')).toBe('file:///Print/output.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>A1</p>', width: 595, height: 842 }),
  );
});

test('margins are set once: by option on iOS and by CSS on Android', async () => {
  await printer.toPdf('');

  const [{ margins }] = printToFileAsync.mock.lastCall;
  expect({ margins, cssPageMargin: printer.cssPageMargin }).toEqual(
    Platform.select({
      ios: { margins: { top: 40, right: 40, bottom: 40, left: 40 }, cssPageMargin: '0' },
      android: { margins: undefined, cssPageMargin: '14mm' },
    }),
  );
});

test('share passes an escaped file URI, the MIME type and the title', async () => {
  await sharing.share('cache/A1 Hotel.pdf', { mimeType: 'application/pdf', title: 'Report A1' });

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Fieldslip/A1%20Hotel.pdf`, {
    mimeType: 'application/pdf',
    dialogTitle: 'Report A1',
  });
});

test('PdfViewer loads the PDF on iOS and the HTML on Android', () => {
  render(<PdfViewer uri="file:///report.pdf" html="<p>A1</p>" label="Report A1" />);

  expect(screen.getByLabelText('Report A1').props.source).toEqual(
    Platform.select({ ios: { uri: 'file:///report.pdf' }, android: { html: '<p>A1</p>' } }),
  );
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'PdfViewer remounts the WebView after %s',
  (eventName) => {
    render(<PdfViewer uri="file:///report.pdf" html="<p>A1</p>" label="Report A1" />);
    const initialWebView = screen.getByLabelText('Report A1');

    fireEvent(initialWebView, eventName);

    expect(screen.getByLabelText('Report A1') === initialWebView).toBe(false);
  },
);

test('PdfViewer disables JavaScript', () => {
  render(<PdfViewer uri="file:///report.pdf" html="<p>A1</p>" label="Report A1" />);

  expect(screen.getByLabelText('Report A1').props.javaScriptEnabled).toBe(false);
});
