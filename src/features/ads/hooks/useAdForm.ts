import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { StaffAd } from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';
import { getServerTime } from '@/lib/serverTime';
import { completeLink } from '../links';

const DEFAULT_DURATION_DAYS = 14;

function createAdSchema() {
  const requiredText = z.string().trim().min(1, i18n.t('required'));
  return z
    .object({
      advertiser: requiredText,
      text: requiredText,
      linkUrl: z
        .string()
        .overwrite(completeLink)
        .regex(/^https:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i, i18n.t('ads:editor.linkInvalid')),
      startAt: z.date(),
      endAt: z.date(),
    })
    .refine(({ startAt, endAt }) => startAt < endAt, {
      path: ['endAt'],
      message: i18n.t('ads:editor.dateOrder'),
    });
}

export type AdValues = z.infer<ReturnType<typeof createAdSchema>>;

export function useAdForm(ad?: StaffAd) {
  const now = dayjs(getServerTime()).startOf('minute');
  return useForm({
    resolver: zodResolver(createAdSchema()),
    defaultValues: {
      advertiser: ad?.advertiser ?? '',
      text: ad?.text ?? '',
      linkUrl: ad?.linkUrl ?? '',
      startAt: dayjs(ad?.startAt ?? now).toDate(),
      endAt: dayjs(ad?.endAt ?? now.add(DEFAULT_DURATION_DAYS, 'day')).toDate(),
    },
  });
}
