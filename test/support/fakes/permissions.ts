import { registerReset } from './reset';

const deniedPermissions = new Set();

/** `camera` or `microphone`, once for each time that the app asked. */
export const permissionRequests = [];

registerReset(() => {
  deniedPermissions.clear();
  permissionRequests.length = 0;
});

export function denyPermission(permission) {
  deniedPermissions.add(permission);
}

export async function getPermission(permission) {
  if (deniedPermissions.has(permission)) return { granted: false, status: 'denied' };
  const granted = permissionRequests.includes(permission);
  return { granted, status: granted ? 'granted' : 'undetermined' };
}

export function requestPermission(permission) {
  permissionRequests.push(permission);
  return getPermission(permission);
}

export async function assertPermissionGranted(permission) {
  const { granted } = await getPermission(permission);
  if (!granted) throw new Error(`The ${permission} permission has not been granted`);
}
