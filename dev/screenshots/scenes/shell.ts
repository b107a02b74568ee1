import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'shell-settings', path: '/settings' },
  { name: 'shell-not-found', path: '/no-such-page' },
  { name: 'shell-community', path: '/community', login: 'member' },
  { name: 'shell-community-empty', path: '/community', hasEmptyBackend: true },
  { name: 'shell-community-loading', path: '/community', network: 'stalled' },
  { name: 'shell-community-offline', path: '/community', network: 'offline' },
];
