import './support/mockLibraries.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { device } from '../../src/services/device/index.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { createFile, resetFileSystem } from './support/fileSystem.js';
import { seedSignedReport } from './support/seedSignedReport.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.0.0', extra: {} } } }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const WAIT_OPTIONS = { timeout: 60_000 };

let RootComponent;
let sqlite;

async function pressText(text) {
  fireEvent.press(await screen.findByText(text, {}, WAIT_OPTIONS));
}

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  RootComponent = getRootComponent();
});

beforeEach(() => {
  sqlite = createNodeSqlite();
  openDatabaseAsync.mockImplementation(sqlite.open);
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: createFile(Paths.cache, 'Print/output.pdf', `%PDF-1.4\n${html}\n%%EOF\n`).uri,
  }));
});

afterEach(async () => {
  sqlite.close();
  resetFileSystem();
  await AsyncStorage.clear();
});

test('index.js starts on the empty Home screen', async () => {
  render(<RootComponent />);

  expect(await screen.findByText('Add a company to start', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('"New report" opens the editor', async () => {
  await seedSignedReport(device, 'Example Bakery');
  render(<RootComponent />);

  await pressText('New report');

  expect(await screen.findByText('Finalize', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('"Share" passes the printed report to the share sheet', async () => {
  await seedSignedReport(device, 'Αρτοποιείο Παράδειγμα');
  render(<RootComponent />);

  await pressText('Αρτοποιείο Παράδειγμα');
  await waitFor(() => screen.UNSAFE_getByType('WebView'), WAIT_OPTIONS);
  await pressText('Share');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), WAIT_OPTIONS);
  const sharedFile = new File(shareAsync.mock.calls[0][0]);
  expect(sharedFile.name).toMatch(/^A1.*Αρτοποιείο.Παράδειγμα\.pdf$/);
  expect(await sharedFile.text()).toContain('Αρτοποιείο Παράδειγμα');
});
