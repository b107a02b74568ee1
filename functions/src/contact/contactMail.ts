import { addMinutes } from 'date-fns/addMinutes';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { contactMessageSchema, type ContactMessage } from '@/domain/contact/schemas';
import { parseDocument } from '@/domain/documents';

import type { ServerContext } from '../serverContext';

// Longer than any function that sends mail may run, so two attempts never overlap.
const RETRY_DELAY_MINUTES = 10;
const MAX_MAILS_PER_RUN = 50;
const SMTP_TIMEOUTS_MS = { connectionTimeout: 8_000, socketTimeout: 30_000 };

/** Postpones `mailDueAt`, which gives the caller the only attempt until then. */
function claimMessage(reference: DocumentReference, now: Date) {
  return reference.firestore.runTransaction(async (transaction) => {
    const message = parseDocument(await transaction.get(reference), contactMessageSchema);
    if (!message?.mailDueAt || message.mailDueAt > now) return undefined;
    transaction.update(reference, { mailDueAt: addMinutes(now, RETRY_DELAY_MINUTES) });
    return message;
  });
}

async function sendMail({ mail }: ServerContext, { id, email, subject, message }: ContactMessage) {
  const senderDomain = mail.senderAddress.split('@').at(-1);
  await createTransport({ url: mail.smtpUrl, ...SMTP_TIMEOUTS_MS }).sendMail({
    from: { name: 'Naqous', address: mail.senderAddress },
    to: mail.publisherAddress,
    replyTo: { name: '', address: email },
    // If the server's acknowledgement is lost, the mailbox can recognize the second copy.
    messageId: `<contact-${id}@${senderDomain}>`,
    subject,
    text: message,
  });
}

/** Mails a stored message to the publisher if it is due. A failure leaves it for the next run. */
export async function deliverContactMail(context: ServerContext, messageId: string, now: Date) {
  const reference = context.firestore.doc(`contactMessages/${messageId}`);
  const message = await claimMessage(reference, now);
  if (!message) return;

  try {
    await sendMail(context, message);
    await reference.update({ mailDueAt: FieldValue.delete() });
  } catch (error) {
    logger.warn(`SMTP delivery of ${reference.path} failed`, error);
  }
}

export async function deliverDueContactMail(context: ServerContext, now = new Date()) {
  const dueMessages = await context.firestore
    .collection('contactMessages')
    .where('mailDueAt', '<=', now)
    .limit(MAX_MAILS_PER_RUN)
    .select()
    .get();
  for (const { id } of dueMessages.docs) await deliverContactMail(context, id, now);
}
