/**
 * Maps an Expo permission to 'granted', 'denied' or 'undetermined'. Android also reports `status: 'denied'` before the
 * first notification prompt and after a one-time grant expires, so `canAskAgain` decides between the last two.
 */
export function createPermission(getPermissionAsync, requestPermissionAsync) {
  let wasLastRequestDenied = false;

  async function getStatus() {
    const { status, canAskAgain } = await getPermissionAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !wasLastRequestDenied ? 'undetermined' : 'denied';
  }

  async function requestAccess() {
    // On Android, even a redundant request pauses the activity and emits a background event.
    if ((await getStatus()) === 'granted') return 'granted';
    const { status } = await requestPermissionAsync();
    wasLastRequestDenied = status !== 'granted';
    return wasLastRequestDenied ? 'denied' : 'granted';
  }

  return { getStatus, requestAccess };
}
