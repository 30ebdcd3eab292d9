import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../db/pagination.js';
import { userSummarySchema } from '../../users/summary.js';
import { PERIOD_KINDS } from '../periods.js';

const periodShape = {
  period: z.enum(PERIOD_KINDS).meta({ id: 'QuizPeriodKind' }).default('week'),
  /** Any time in the period; the default is now. */
  at: z.iso.datetime().optional(),
};

export const periodQuerySchema = z.object(periodShape);
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const boardQuerySchema = z.object({
  ...periodShape,
  /** Restricts the period's board to the members of one of the viewer's groups. */
  groupId: z.uuid().optional(),
  /** Selects the board of one quiz; the other parameters are then ignored. */
  quizId: z.uuid().optional(),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardPageQuerySchema = boardQuerySchema.extend(pageQuerySchema.shape);
export const groupRankingQuerySchema = pageQuerySchema.extend(periodShape);

const rankedPlayerSchema = z
  .object({ user: userSummarySchema, rank: z.number(), points: z.number() })
  .meta({ id: 'RankedPlayer' });
export type RankedPlayer = z.infer<typeof rankedPlayerSchema>;

export const leaderboardPageSchema = createPageSchema(
  z
    .object({
      ...rankedPlayerSchema.shape,
      id: z.string(),
      correctCount: z.number(),
      answeredCount: z.number(),
    })
    .meta({ id: 'LeaderboardEntry' }),
).meta({ id: 'LeaderboardPage' });

const optionalPlayerSchema = z.union([rankedPlayerSchema, z.null()]);

export const standingSchema = z
  .object({
    playerCount: z.number(),
    /** Null for a viewer without points on this board. */
    me: optionalPlayerSchema,
    above: optionalPlayerSchema,
    below: optionalPlayerSchema,
    /** The rank that the viewer would share with the nearest higher score. */
    nextRank: z.object({ rank: z.number(), missingPoints: z.number() }).nullable(),
  })
  .meta({ id: 'QuizStanding' });
export type Standing = z.infer<typeof standingSchema>;

export const periodRangeSchema = z
  .object({
    startAt: z.date().nullable(),
    endAt: z.date().nullable(),
    /** A time in the nearest earlier period that has a result. */
    previousAt: z.date().nullable(),
    /** The same for the later periods, the present one included. */
    nextAt: z.date().nullable(),
  })
  .meta({ id: 'QuizPeriodRange' });

const groupSchema = z
  .object({ id: z.string(), name: z.string().nullable(), star: userSummarySchema })
  .meta({ id: 'QuizGroup' });

export const groupPageSchema = createPageSchema(groupSchema).meta({ id: 'QuizGroupPage' });

export const groupRankingPageSchema = createPageSchema(
  z
    .object({
      ...groupSchema.shape,
      /** Null for a group with too few answers. */
      rank: z.number().nullable(),
      correctCount: z.number(),
      answeredCount: z.number(),
      isMember: z.boolean(),
    })
    .meta({ id: 'QuizGroupRanking' }),
).meta({ id: 'QuizGroupRankingPage' });
