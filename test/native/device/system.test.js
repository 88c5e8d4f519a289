import * as NetInfo from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import { AppState, Linking } from 'react-native';
import appState from '../../../src/services/device/appState.js';
import display from '../../../src/services/device/display.js';
import links from '../../../src/services/device/links.js';
import network from '../../../src/services/device/network.js';
import orientation from '../../../src/services/device/orientation.js';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation');

describe('network', () => {
  // The wrapper configures NetInfo on import, and mock calls are cleared before each test.
  const [configuration] = NetInfo.configure.mock.lastCall;

  test('disables the reachability requests to a third-party host', () => {
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected: %s to %s', async (isConnected, expected) => {
    NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await network.isConnected()).toBe(expected);
  });
});

describe('appState', () => {
  test.each([
    ['active', 'active'],
    ['inactive', 'background'],
    ['background', 'background'],
  ])('maps %s to %s', (nativeState, expectedState) => {
    const listener = jest.fn();
    appState.subscribe(listener);

    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    emitChange(nativeState);

    expect(listener).toHaveBeenCalledWith(expectedState);
  });
});

describe('orientation', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(async () => {
    await jest.runAllTimersAsync();
    jest.useRealTimers();
  });

  test('lockLandscape allows both landscape orientations', async () => {
    await orientation.lockLandscape();

    expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith(ScreenOrientation.OrientationLock.LANDSCAPE);
  });

  test('release removes the lock', async () => {
    await orientation.release();

    expect(ScreenOrientation.unlockAsync).toHaveBeenCalled();
  });

  test('release with restorePortrait unlocks only after rotating to portrait', async () => {
    orientation.release({ restorePortrait: true });

    await jest.advanceTimersByTimeAsync(0);
    expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith(ScreenOrientation.OrientationLock.PORTRAIT_UP);
    expect(ScreenOrientation.unlockAsync).not.toHaveBeenCalled();

    await jest.runAllTimersAsync();
    expect(ScreenOrientation.unlockAsync).toHaveBeenCalled();
  });

  test('a pending release does not remove a newer lock', async () => {
    orientation.release({ restorePortrait: true });
    orientation.lockLandscape();
    await jest.runAllTimersAsync();

    const getLastCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);
    expect(getLastCallOrder(ScreenOrientation.lockAsync)).toBeGreaterThan(
      getLastCallOrder(ScreenOrientation.unlockAsync),
    );
  });
});

describe('display', () => {
  test('releasing one keepAwake call leaves another active', () => {
    const releaseFirst = display.keepAwake();
    display.keepAwake();

    releaseFirst();

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(secondTag).not.toBe(firstTag);
    expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  });
});

describe('links', () => {
  test('call keeps only the dialable characters', async () => {
    await links.call('+30 (210) 000-0001');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+302100000001');
  });
});
