import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { PushMessage } from '@/lib/push/pushService';

const MESSAGE_DURATION_MS = 10_000;

/** The latest push message, until it is dismissed or expires. */
export function usePushMessage() {
  const { pushService } = useServices();
  const [message, setMessage] = useState<PushMessage>();

  useEffect(() => pushService.onMessage(setMessage), [pushService]);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(() => setMessage(undefined), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return { message, dismissMessage: () => setMessage(undefined) };
}
