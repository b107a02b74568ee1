import type { PushMessage, PushService } from '@/lib/push/pushService';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

const SAMPLE_MESSAGE: PushMessage = {
  title: 'Midnight Praises are on air',
  body: 'Listen live on the hymns station.',
  path: '/listen',
};

interface FakePushService extends PushService {
  /** Makes later calls of `register` resolve to `null`. */
  refuseRegistration(): void;
  emitMessage(message?: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let token: string | null = FAKE_PUSH_TOKEN;

  return {
    register: async () => token,
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    refuseRegistration() {
      token = null;
    },
    emitMessage(message = SAMPLE_MESSAGE) {
      for (const listener of listeners) listener(message);
    },
  };
}
