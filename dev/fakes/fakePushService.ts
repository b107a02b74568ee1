import { disabledPushService } from '@/lib/push/pushService';

export function createFakePushService() {
  return disabledPushService;
}
