import { onSchedule } from 'firebase-functions/scheduler';

import { sendContactMessageContract, setContactStatusContract } from '@/domain/contact/contracts';

import { authorizeEditor, authorizeProfile, defineCallable } from '../callables';
import type { GetContext } from '../serverContext';
import { deliverDueContactMail } from './contactMail';
import { sendContactMessage, setContactStatus } from './contactMessages';

export function createContactFunctions(getContext: GetContext) {
  return {
    // A banned member can still write to the publisher, which is the only way to appeal.
    ...defineCallable(getContext, sendContactMessageContract, authorizeProfile, sendContactMessage),
    ...defineCallable(getContext, setContactStatusContract, authorizeEditor, setContactStatus),
    deliverDueContactMail: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
      deliverDueContactMail(getContext()),
    ),
  };
}
