import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { qaMessages, qaOffers } from '../../src/db/schema/qa.js';
import { scheduleQuestionExpiry } from '../../src/features/qa/deadlines.js';
import { sendQuestion, sendReply } from '../../src/features/qa/messages.js';
import { getCatalog } from '../../src/features/qa/offers.js';
import { requireFound } from '../../src/http/errors.js';
import { addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { createPurchase } from '../factories.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

interface DemoThread {
  fan: keyof People['fans'];
  star: keyof People['stars'];
  messages: [sender: 'fan' | 'star', ageHours: number, text: string][];
}

const SELLING_STARS = ['lena', 'paolo', 'dev', 'amara', 'nina', 'julian', 'maya', 'theo'] as const;
const OFFERS = [
  { questionCount: 1, priceCents: 499 },
  { questionCount: 3, priceCents: 999 },
  { questionCount: 10, priceCents: 2499 },
];

const THREADS: DemoThread[] = [
  {
    fan: 'niamh',
    star: 'paolo',
    messages: [
      ['fan', 54, 'My risotto always turns gluey. What am I doing wrong?'],
      [
        'star',
        52,
        'You love it too much! Stir less, keep the stock hot, and stop while it still flows like a wave.',
      ],
      ['fan', 3, 'It worked! Which dish made you want to cook?'],
      ['star', 1, 'Brava! My nonna’s lemon ravioli. Thirty years on, hers is still better.'],
    ],
  },
  {
    fan: 'ruth',
    star: 'lena',
    messages: [
      ['fan', 70, 'Do you write the words or the melody first?'],
      ['star', 61, 'The title! Then I hum at it until it gives in.'],
      ['fan', 29, 'Which title took the longest to give in?'],
    ],
  },
  {
    fan: 'tomas',
    star: 'lena',
    messages: [
      ['fan', 20, 'How do you keep your voice going through a long tour?'],
      ['fan', 19, 'And is honey tea a myth?'],
    ],
  },
  {
    fan: 'ines',
    star: 'lena',
    messages: [['fan', 4, 'Is there a song you can’t sing live without crying?']],
  },
];

async function seedThread(context: AppContext, people: People, demo: DemoThread): Promise<void> {
  const userIds = { fan: people.fans[demo.fan], star: people.stars[demo.star] };
  const { offers } = await getCatalog(context, userIds.fan, userIds.star);
  await createPurchase(context, userIds.fan, 'qa', requireFound(offers[1], 'Demo offer').id);
  const { thread } = await getCatalog(context, userIds.fan, userIds.star);

  for (const [sender, ageHours, text] of demo.messages) {
    const message = await (sender === 'fan' ? sendQuestion : sendReply)(context, {
      threadId: requireFound(thread, 'Demo thread').id,
      messageId: randomUUID(),
      senderId: userIds[sender],
      text,
      isTextHeld: false,
    });
    const createdAt = addMilliseconds(new Date(), -ageHours * HOUR_MS);
    await context.db.update(qaMessages).set({ createdAt }).where(eq(qaMessages.id, message.id));
    if (sender === 'fan') await scheduleQuestionExpiry(context, { ...message, createdAt });
  }
}

export const seedQa: SeedStep = async (context, people) => {
  await context.db
    .insert(qaOffers)
    .values(
      SELLING_STARS.flatMap((star) =>
        OFFERS.map((offer) => ({ ...offer, starId: people.stars[star] })),
      ),
    );
  for (const thread of THREADS) await seedThread(context, people, thread);
};
