import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Quiz, QuizInput, UserSummary } from '@/api/generated/api.schemas';
import { getServerTime } from '@/lib/serverTime';

const toComparableText = (text: string) => text.normalize().toLowerCase().replace(/\s+/g, ' ');

export function createQuizSchema(t: TFunction<'quizzes'>) {
  return z.object({
    field: z.custom<QuizInput['field']>(),
    question: z.string().trim().min(1, t('editor.questionRequired')),
    options: z
      .array(z.object({ text: z.string().trim().min(1, t('editor.optionRequired')) }))
      .superRefine((options, context) => {
        const texts = options.map(({ text }) => toComparableText(text));
        texts.forEach((text, index) => {
          if (texts.indexOf(text) < index)
            context.addIssue({
              code: 'custom',
              path: [index, 'text'],
              message: t('editor.optionRepeated'),
            });
        });
      }),
    resolutionCriteria: z.string().trim().min(1, t('editor.criteriaRequired')),
    featuredStar: z.custom<UserSummary | null>(),
    /** Null opens the quiz when it is published. */
    opensAt: z.date().nullable(),
    closesAt: z.date(),
  });
}

export type QuizValues = z.infer<ReturnType<typeof createQuizSchema>>;

export function toQuizValues(quiz: Quiz | undefined): QuizValues {
  const now = getServerTime();
  return {
    field: quiz?.field ?? 'sports',
    question: quiz?.question ?? '',
    options: (quiz?.options ?? ['', '']).map((text) => ({ text })),
    resolutionCriteria: quiz?.resolutionCriteria ?? '',
    featuredStar: quiz?.featuredStar ?? null,
    opensAt: quiz && Date.parse(quiz.opensAt) > now ? new Date(quiz.opensAt) : null,
    closesAt: quiz ? new Date(quiz.closesAt) : dayjs(now).add(1, 'day').startOf('hour').toDate(),
  };
}

export function toQuizInput({ options, featuredStar, opensAt, closesAt, ...values }: QuizValues) {
  return {
    ...values,
    options: options.map(({ text }) => text),
    featuredStarId: featuredStar?.id ?? null,
    opensAt: opensAt?.toISOString() ?? null,
    closesAt: closesAt.toISOString(),
  };
}
