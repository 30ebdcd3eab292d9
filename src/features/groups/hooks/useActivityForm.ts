import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  GroupActivityType,
  type GroupActivity,
  type GroupActivityInput,
  type GroupActivitySide,
  type UserSummary,
} from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';
import { getServerTime } from '@/lib/serverTime';

const DEFAULT_DURATION_DAYS = 2;

function createActivitySchema() {
  const required = i18n.t('required');
  const sideSchema = z.object({
    star: z.custom<UserSummary | null>().refine((star): boolean => star !== null, required),
    stance: z.string().trim(),
  });
  return z
    .object({
      type: z.enum(GroupActivityType),
      title: z.string().trim().min(1, required),
      description: z.string(),
      sideA: sideSchema,
      sideB: sideSchema,
      startAt: z.date(),
      endAt: z.date(),
    })
    .superRefine(({ type, sideA, sideB, startAt, endAt }, context) => {
      const addIssue = (path: string[], message: string) =>
        context.addIssue({ code: 'custom', path, message });
      if (type === 'debate' && sideA.stance === '') addIssue(['sideA', 'stance'], required);
      if (type === 'debate' && sideB.stance === '') addIssue(['sideB', 'stance'], required);
      if (sideA.star && sideA.star.id === sideB.star?.id)
        addIssue(['sideB', 'star'], i18n.t('groupActivities:editor.sameGroup'));
      if (endAt.getTime() <= Math.max(startAt.getTime(), getServerTime()))
        addIssue(['endAt'], i18n.t('groupActivities:errors.end_time_passed'));
    });
}

export type ActivityValues = z.infer<ReturnType<typeof createActivitySchema>>;

function getDefaultValues(activity?: GroupActivity): ActivityValues {
  const now = dayjs(getServerTime()).startOf('minute');
  const toSide = (side?: GroupActivitySide) => ({
    star: side?.group.star ?? null,
    stance: side?.stance ?? '',
  });
  return {
    type: activity?.type ?? 'debate',
    title: activity?.title ?? '',
    description: activity?.description ?? '',
    sideA: toSide(activity?.sideA),
    sideB: toSide(activity?.sideB),
    startAt: dayjs(activity?.startAt ?? now).toDate(),
    endAt: dayjs(activity?.endAt ?? now.add(DEFAULT_DURATION_DAYS, 'day')).toDate(),
  };
}

export function toActivityInput({ sideA, sideB, ...values }: ActivityValues): GroupActivityInput {
  const isDebate = values.type === 'debate';
  return {
    ...values,
    groupAId: sideA.star?.id ?? '',
    groupBId: sideB.star?.id ?? '',
    stanceA: isDebate ? sideA.stance : '',
    stanceB: isDebate ? sideB.stance : '',
    startAt: values.startAt.toISOString(),
    endAt: values.endAt.toISOString(),
  };
}

export function useActivityForm(activity?: GroupActivity) {
  return useForm({
    resolver: zodResolver(createActivitySchema()),
    defaultValues: getDefaultValues(activity),
  });
}
