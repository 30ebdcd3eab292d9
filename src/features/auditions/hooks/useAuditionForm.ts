import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Field, type Audition, type AuditionInput } from '@/api/generated/api.schemas';

import { i18n } from '@/i18n';
import { getServerTime } from '@/lib/serverTime';

const DEFAULT_ROUND_DAYS = 7;

function createAuditionSchema() {
  const requiredText = z.string().trim().min(1, i18n.t('required'));
  return z
    .object({
      field: z.enum(Field),
      title: requiredText,
      brief: requiredText,
      opensAt: z.date(),
      rounds: z.array(z.object({ task: requiredText, closesAt: z.date() })),
    })
    .superRefine(({ opensAt, rounds }, context) =>
      rounds.forEach(({ closesAt }, index) => {
        if (closesAt > (rounds[index - 1]?.closesAt ?? opensAt)) return;
        const message = i18n.t('auditions:editor.deadlineOrder');
        context.addIssue({ code: 'custom', path: ['rounds', index, 'closesAt'], message });
      }),
    );
}

export type AuditionValues = z.infer<ReturnType<typeof createAuditionSchema>>;

export const createRoundAfter = (time: Date | undefined) => ({
  task: '',
  closesAt: dayjs(time).add(DEFAULT_ROUND_DAYS, 'day').toDate(),
});

function getDefaultValues(audition?: Audition): AuditionValues {
  if (!audition) {
    const opensAt = dayjs(getServerTime()).startOf('minute').toDate();
    return { field: 'music', title: '', brief: '', opensAt, rounds: [createRoundAfter(opensAt)] };
  }
  const { field, title, brief, opensAt, rounds } = audition;
  return {
    field,
    title,
    brief,
    opensAt: new Date(opensAt),
    rounds: rounds.map(({ task, closesAt }) => ({ task, closesAt: new Date(closesAt) })),
  };
}

export function toAuditionInput(values: AuditionValues, coverMediaId: string): AuditionInput {
  return {
    ...values,
    coverMediaId,
    opensAt: values.opensAt.toISOString(),
    rounds: values.rounds.map(({ task, closesAt }) => ({ task, closesAt: closesAt.toISOString() })),
  };
}

export function useAuditionForm(audition?: Audition) {
  return useForm({
    resolver: zodResolver(createAuditionSchema()),
    defaultValues: getDefaultValues(audition),
  });
}
