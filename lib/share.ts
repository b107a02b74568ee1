import { Share, type ShareContent } from 'react-native';

import { showToast } from './feedback';
import { i18n } from './i18n';

/** Opens the system share sheet. Android drops `url`, so a link has to be part of `message`. */
export function shareContent(content: ShareContent): void {
  Share.share(content).catch(() => showToast(i18n.t('common.unexpectedError')));
}
