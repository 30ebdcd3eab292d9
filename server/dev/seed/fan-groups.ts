import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import {
  fanGroups,
  groupMembers,
  groupMessages,
  groupReadMarkers,
  type Reaction,
} from '../../src/db/schema/fan-groups.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/time.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

type StarName = keyof People['stars'];
type FanName = keyof People['fans'];

type DemoMessage = [
  ageMinutes: number,
  sender: StarName | FanName,
  text: string,
  options?: { isReply?: true; reactionCounts?: Partial<Record<Reaction, number>> },
];

interface DemoGroup {
  star: StarName;
  name: string;
  memberCount: number;
  members?: FanName[];
  messages?: DemoMessage[];
}

const GROUPS: DemoGroup[] = [
  {
    star: 'lena',
    name: 'The Night Drivers',
    memberCount: 48_212,
    members: ['niamh', 'tomas', 'ines', 'kofi', 'ruth', 'rex'],
    messages: [
      [1510, 'ruth', 'Forty years of concerts, and the bridge of “Paper Moons” still got me.'],
      [1506, 'kofi', 'It’s the key change. Nobody is ready for it.', { isReply: true }],
      [1490, 'ines', 'I finally posted my cover of it. Be gentle!'],
      [
        1488,
        'tomas',
        'That last chorus gave me goosebumps. Do another one!',
        { reactionCounts: { heart: 36 } },
      ],
      [1460, 'niamh', 'Seconded. “Harbor Lights” next, please.'],
      [12, 'ines', 'Who else is going on Friday? First concert on my own.'],
      [11, 'tomas', 'You won’t be on your own. Look for forty of us in yellow scarves.'],
      [
        9,
        'lena',
        'I’ll look for the scarves. Ines, you pick the encore.',
        { reactionCounts: { heart: 842, fire: 210 } },
      ],
      [8, 'niamh', 'INES. No pressure at all.'],
    ],
  },
  {
    star: 'dev',
    name: 'Rathore’s XI',
    memberCount: 39_870,
    members: ['niamh', 'tomas', 'kofi', 'rex'],
    messages: [
      [95, 'kofi', 'That cover drive in the ninth over belongs in a museum.'],
      [91, 'tomas', 'I have watched it eleven times. For research.'],
      [
        64,
        'dev',
        'Twelve times here. Nets at six tomorrow, who’s bowling?',
        { isReply: true, reactionCounts: { laugh: 318, fire: 96 } },
      ],
    ],
  },
  {
    star: 'theo',
    name: 'Theo’s Amp Club',
    memberCount: 21_455,
    members: ['tomas', 'kofi', 'rex'],
    messages: [
      [42, 'kofi', 'We’re behind in the debate. Bring your best riffs, people.'],
      [37, 'theo', 'Hum any song you love. That’s the riff. I rest my case.'],
    ],
  },
  {
    star: 'paolo',
    name: 'Paolo’s Table',
    memberCount: 27_630,
    members: ['niamh', 'ruth', 'ines'],
    messages: [
      [310, 'ruth', 'Made the ravioli. Half of them opened. Delicious soup, though.'],
      [
        280,
        'paolo',
        'Less filling, Ruth, and press out the air. Nonna called it soup too.',
        { isReply: true, reactionCounts: { heart: 154, laugh: 61 } },
      ],
    ],
  },
  { star: 'amara', name: 'The Lighthouse Keepers', memberCount: 24_108, members: ['ines'] },
  { star: 'nina', name: 'The Left Footers', memberCount: 18_944, members: ['tomas'] },
  { star: 'kiko', name: 'Last Train Club', memberCount: 12_377 },
  { star: 'julian', name: 'Reyes’ Front Row', memberCount: 9_621 },
  { star: 'sam', name: 'Lost Luggage', memberCount: 7_340 },
  { star: 'maya', name: 'The Early Risers', memberCount: 6_082, members: ['ruth', 'kofi'] },
];

const READ_MARKER_AGE_MS = 100 * MINUTE_MS;

async function seedMessages(context: AppContext, people: People, group: DemoGroup) {
  const userIds = { ...people.stars, ...people.fans };
  let previousId: string | undefined;
  for (const [ageMinutes, sender, text, options] of group.messages ?? []) {
    const id = randomUUID();
    await context.db.insert(groupMessages).values({
      id,
      groupId: people.stars[group.star],
      senderId: userIds[sender],
      text,
      replyToId: options?.isReply && previousId,
      reactionCounts: options?.reactionCounts,
      visibility: 'visible',
      createdAt: addMilliseconds(new Date(), -ageMinutes * MINUTE_MS),
    });
    previousId = id;
  }
}

export const seedFanGroups: SeedStep = async (context, people) => {
  const joinedAt = addMilliseconds(new Date(), -200 * DAY_MS);
  const readAt = addMilliseconds(new Date(), -READ_MARKER_AGE_MS);
  for (const group of GROUPS) {
    const groupId = people.stars[group.star];
    const { name, memberCount, members = [] } = group;
    await context.db
      .insert(fanGroups)
      .values({ id: groupId, name, memberCount, createdAt: joinedAt });
    for (const member of members) {
      const userId = people.fans[member];
      await context.db.insert(groupMembers).values({ groupId, userId, joinedAt });
      await context.db.insert(groupReadMarkers).values({ groupId, userId, readAt });
    }
    await seedMessages(context, people, group);
  }
};
