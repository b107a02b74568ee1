import type { PushMessage } from './pushService';

const APP_PATH = /^\/(?![/\\])/;

/** The router hands a full URL to the browser, so anything but a path of the app opens Daily. */
export function getMessageRoute({ path }: Pick<PushMessage, 'path'>): string {
  return APP_PATH.test(path) ? path : '/';
}
