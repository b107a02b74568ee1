import { router } from 'expo-router';

export function openAndPlayStation(stationId: string): void {
  router.navigate({ pathname: '/stations/[id]', params: { id: stationId, autoplay: 'true' } });
}
