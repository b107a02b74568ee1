import { HttpsError } from 'firebase-functions/https';
import * as z from 'zod';

import type { User } from '@/domain/account/user';
import {
  MAX_MESSAGES_PER_DAY,
  type ContactFormValues,
  type ContactMessage,
  type ContactStatus,
} from '@/domain/contact/schemas';
import { parseDocument } from '@/domain/documents';
import { dateTimeSchema } from '@/domain/fields';
import { filterRecentSubmissions } from '@/domain/reports/quota';

import type { AdminClients, ServerContext } from '../serverContext';
import { deliverContactMail } from './contactMail';

const quotaSchema = z.object({ sendTimes: z.array(dateTimeSchema) });

/** Stores `message` and counts it against its sender's quota, unless an earlier attempt did. */
function storeMessage({ firestore }: AdminClients, message: ContactMessage): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const quota = await transaction.get(firestore.doc(`users/${message.userId}/quotas/contact`));
    const existing = await transaction.get(firestore.doc(`contactMessages/${message.id}`));
    if (existing.exists) {
      if (existing.get('userId') === message.userId) return;
      throw new HttpsError('already-exists', `messageId ${message.id} belongs to another user`);
    }

    const sendTimes = parseDocument(quota, quotaSchema)?.sendTimes ?? [];
    const recentSendTimes = filterRecentSubmissions(sendTimes, message.createdAt);
    if (recentSendTimes.length >= MAX_MESSAGES_PER_DAY) {
      throw new HttpsError(
        'resource-exhausted',
        `The caller sent ${MAX_MESSAGES_PER_DAY} messages in the last 24 hours`,
        { reason: 'dailyLimit' },
      );
    }

    transaction.set(quota.ref, { sendTimes: [...recentSendTimes, message.createdAt] });
    transaction.create(existing.ref, message);
  });
}

/** Succeeds once the message is stored, whether or not the SMTP server is reachable. */
export async function sendContactMessage(
  context: ServerContext,
  { messageId, subject, message }: ContactFormValues & { messageId: string },
  { id: userId }: Pick<User, 'id'>,
  now = new Date(),
): Promise<void> {
  const { email } = await context.auth.getUser(userId);
  if (!email) throw new HttpsError('failed-precondition', 'The caller has no e-mail address');

  await storeMessage(context, {
    id: messageId,
    userId,
    email,
    subject,
    message,
    status: 'open',
    createdAt: now,
    mailDueAt: now,
  });
  await deliverContactMail(context, messageId, now);
}

export async function setContactStatus(
  { firestore }: AdminClients,
  { messageId, status }: { messageId: string; status: ContactStatus },
): Promise<void> {
  const message = await firestore.doc(`contactMessages/${messageId}`).get();
  if (!message.exists) throw new HttpsError('not-found', `${message.ref.path} does not exist`);
  await message.ref.update({ status });
}
