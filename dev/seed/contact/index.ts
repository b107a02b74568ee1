import { subHours } from 'date-fns/subHours';

import type { ContactMessage } from '@/domain/contact/schemas';

import { TEST_LOGINS } from '../accounts';
import type { SeedContext } from '../seedContext';

const MESSAGES = [
  {
    sender: TEST_LOGINS.otherMember,
    ageHours: 2,
    status: 'open',
    subject: 'ألحان أسبوع الآلام',
    message:
      'سلام ونعمة. نستعد في مدرسة الشمامسة لأسبوع الآلام، فهل يمكن إضافة دروس لحن «بيك إثرونوس» مقسّمة إلى أجزاء قصيرة؟\n\nربنا يعوّض تعب محبتكم.',
  },
  {
    sender: TEST_LOGINS.member,
    ageHours: 20,
    status: 'open',
    subject:
      'May our Sunday school play the hymn lessons in class and print the maps for the children to take home?',
    message:
      'Hello,\n\nI serve the fourth grade in our parish. Most of the children read neither Coptic nor Arabic, and the pronunciation line has helped them a great deal.\n\nMay we use the lessons in class? We would of course name the cantor.\n\nThank you,\nMariam',
  },
  {
    sender: TEST_LOGINS.bannedMember,
    ageHours: 50,
    status: 'open',
    subject: 'My account is suspended',
    message:
      'I did not know that advertising is not allowed. I am sorry, and I will not do it again.',
  },
  {
    sender: TEST_LOGINS.otherMember,
    ageHours: 140,
    status: 'handled',
    subject: 'الإذاعة تتقطع مساءً',
    message: 'تتقطع إذاعة الألحان عندي بعد التاسعة مساءً منذ يومين. هل المشكلة من عندي؟',
  },
] as const;

export async function seedContact({ firestore }: SeedContext): Promise<void> {
  const batch = firestore.batch();
  for (const [index, { sender, ageHours, ...fields }] of MESSAGES.entries()) {
    const message: ContactMessage = {
      ...fields,
      id: `seed-contact-${index + 1}`,
      userId: sender.id,
      email: sender.email,
      createdAt: subHours(new Date(), ageHours),
    };
    batch.set(firestore.doc(`contactMessages/${message.id}`), message);
  }
  await batch.commit();
}
