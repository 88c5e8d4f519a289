import { createPermission } from '../../../src/services/device/permission.js';
import { DENIED_ONCE, DENIED_PERMANENTLY, GRANTED, UNDETERMINED } from '../support/permissions.js';

test.each([
  [GRANTED, 'granted'],
  [UNDETERMINED, 'undetermined'],
  [DENIED_ONCE, 'undetermined'],
  [DENIED_PERMANENTLY, 'denied'],
])('getStatus maps %j to %s', async (response, expectedStatus) => {
  const permission = createPermission(async () => response, jest.fn());

  expect(await permission.getStatus()).toBe(expectedStatus);
});

test('requestAccess skips the request if the permission is granted', async () => {
  const requestPermissionAsync = jest.fn();

  expect(await createPermission(async () => GRANTED, requestPermissionAsync).requestAccess()).toBe('granted');
  expect(requestPermissionAsync).not.toHaveBeenCalled();
});

test('getStatus is denied after a denied request, even if the system would prompt again', async () => {
  const respond = async () => DENIED_ONCE;
  const permission = createPermission(respond, respond);

  await permission.requestAccess();

  expect(await permission.getStatus()).toBe('denied');
});
