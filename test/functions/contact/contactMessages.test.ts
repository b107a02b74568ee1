import { addHours } from 'date-fns/addHours';
import { logger } from 'firebase-functions/logger';

import { PUBLISHER_EMAIL } from '@/dev/backend/address';
import { sendContactMessageContract, setContactStatusContract } from '@/domain/contact/contracts';
import { deliverDueContactMail } from '@/functions/src/contact/contactMail';
import { sendContactMessage } from '@/functions/src/contact/contactMessages';
import { backendAddress, createMember } from '@/test/support/backend';
import { createContactMessage, readContactMessages } from '@/test/support/fixtures/contact';
import { clearMailbox, readMailbox } from '@/test/support/fixtures/mailbox';
import { FaultProxy } from '@/test/support/proxy';
import { callAs, serverContext } from '@/test/support/server';

function buildInput(fields = {}) {
  return {
    messageId: crypto.randomUUID(),
    subject: 'سؤال',
    message: 'متى تبدأ التسبحة؟',
    ...fields,
  };
}

function sendMessages(member, messageCount) {
  return Promise.allSettled(
    Array.from({ length: messageCount }, () =>
      sendContactMessage(serverContext, buildInput(), member),
    ),
  );
}

beforeEach(clearMailbox);

test('a message is stored trimmed, with the address of its sender', async () => {
  const member = await createMember();

  await callAs(
    member,
    sendContactMessageContract,
    buildInput({ message: ' Hello\n', email: 'x@naqous.example' }),
  );

  expect(await readContactMessages()).toMatchObject([
    { userId: member.id, email: member.email, message: 'Hello', status: 'open' },
  ]);
});

test('the publisher receives a mail whose reply goes to the member', async () => {
  const member = await createMember();

  await callAs(member, sendContactMessageContract, buildInput());

  expect(await readMailbox()).toMatchObject([
    {
      to: { text: PUBLISHER_EMAIL },
      replyTo: { text: member.email },
      subject: 'سؤال',
      text: expect.stringContaining('متى تبدأ التسبحة؟'),
    },
  ]);
});

test('a line break in the subject adds no header', async () => {
  const subject = 'Hello\r\nCc: other@naqous.example';

  await callAs(await createMember(), sendContactMessageContract, buildInput({ subject }));

  const [mail] = await readMailbox();
  expect(mail.subject).toBe('Hello Cc: other@naqous.example');
  expect(mail.headers.has('cc')).toBe(false);
});

test('a repeated request sends one mail', async () => {
  const member = await createMember();
  const input = buildInput();

  await callAs(member, sendContactMessageContract, input);
  await callAs(member, sendContactMessageContract, input);

  expect(await readMailbox()).toHaveLength(1);
});

test("the id of another member's message is refused", async () => {
  const { id: messageId } = await createContactMessage(await createMember());

  await expect(
    callAs(await createMember(), sendContactMessageContract, buildInput({ messageId })),
  ).rejects.toMatchObject({ code: 'functions/already-exists' });
});

test.each([
  ['an empty subject', { subject: ' \n ' }],
  ['an empty message', { message: ' ' }],
  ['a message of 3,001 characters', { message: 'a'.repeat(3001) }],
])('%s is refused', async (_description, fields) => {
  await expect(
    callAs(await createMember(), sendContactMessageContract, buildInput(fields)),
  ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test('a guest cannot send a message', async () => {
  await expect(callAs(null, sendContactMessageContract, buildInput())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('a banned member can appeal', async () => {
  await callAs(
    await createMember({ bannedAt: new Date() }),
    sendContactMessageContract,
    buildInput(),
  );

  expect(await readMailbox()).toHaveLength(1);
});

test('a member cannot mark a message as handled', async () => {
  const member = await createMember();
  const { id: messageId } = await createContactMessage(member);

  await expect(
    callAs(member, setContactStatusContract, { messageId, status: 'handled' }),
  ).rejects.toMatchObject({ code: 'functions/permission-denied' });
});

describe('after four messages', () => {
  let member;

  beforeEach(async () => {
    member = await createMember();
    for (let index = 0; index < 4; index += 1) await sendMessages(member, 1);
  });

  test('only one of two concurrent messages is accepted', async () => {
    const results = await sendMessages(member, 2);

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'dailyLimit' } } },
    ]);
  });

  test('a sixth message is accepted 24 hours later', async () => {
    await sendMessages(member, 1);

    await sendContactMessage(serverContext, buildInput(), member, addHours(new Date(), 24));

    expect(await readContactMessages()).toHaveLength(6);
  });
});

describe('a message sent while SMTP is down', () => {
  const smtpProxy = new FaultProxy();

  beforeEach(async () => {
    jest.spyOn(logger, 'warn').mockImplementationOnce(() => {});
    smtpProxy.setMode('cut');
    const smtpUrl = `smtp://127.0.0.1:${await smtpProxy.forwardPort(backendAddress.ports.smtp)}`;
    const context = { ...serverContext, mail: { ...serverContext.mail, smtpUrl } };
    await sendContactMessage(context, buildInput(), await createMember());
  });

  afterEach(() => smtpProxy.stopServers());

  test('is kept', async () => {
    expect(await readMailbox()).toEqual([]);
    expect(await readContactMessages()).toMatchObject([{ subject: 'سؤال' }]);
  });

  test('is mailed once by later runs of the job', async () => {
    await deliverDueContactMail(serverContext, addHours(new Date(), 1));
    await deliverDueContactMail(serverContext, addHours(new Date(), 2));

    expect(await readMailbox()).toHaveLength(1);
  });

  test('is mailed once by two overlapping runs of the job', async () => {
    const runTime = addHours(new Date(), 1);

    await Promise.all([
      deliverDueContactMail(serverContext, runTime),
      deliverDueContactMail(serverContext, runTime),
    ]);

    expect(await readMailbox()).toHaveLength(1);
  });
});
