import { openURL } from 'expo-linking';

import { buildMailtoUrl } from '@/domain/contact/mailtoUrl';

import { showToast } from '../feedback';
import { i18n } from '../i18n';

export async function openMailApp(address: string, subject?: string): Promise<void> {
  try {
    await openURL(buildMailtoUrl(address, subject));
  } catch {
    showToast(i18n.t('contact.noMailApp', { address }));
  }
}
