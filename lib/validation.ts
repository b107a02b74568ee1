import type * as z from 'zod';

import en from '@/constants/locales/en.json';
import { i18n } from './i18n';

type Reason = keyof typeof en.validation.reasons;

function isReason(value: unknown): value is Reason {
  return typeof value === 'string' && value in en.validation.reasons;
}

/**
 * A zod error map that translates an issue for display. A refinement selects its message
 * with `params: { reason }`, where `reason` is a key of `validation.reasons`.
 */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  const reason = issue.code === 'custom' ? issue.params?.reason : undefined;
  if (isReason(reason)) return i18n.t(`validation.reasons.${reason}`);
  if ((issue.input ?? '') === '') return i18n.t('validation.required');

  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      return i18n.t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        count,
      });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        count,
      });
    }
    case 'invalid_format':
      if (issue.format === 'email') return i18n.t('validation.email');
      return i18n.t(issue.format === 'url' ? 'validation.url' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}
