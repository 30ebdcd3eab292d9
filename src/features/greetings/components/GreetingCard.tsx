import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { GreetingOrder } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatDay } from '@/lib/format';
import { isUrgent, toDisplayedDeadline } from '../deadlines';
import { GreetingStatusPill } from './GreetingStatusPill';
import { OCCASION_ICONS } from './OccasionPicker';

export function useGreetingTitle({ request }: GreetingOrder): string {
  const { t } = useTranslation('greetings');
  return request ? t('titleFor', { recipient: request.recipient }) : t('title');
}

export function GreetingCard({ order }: { order: GreetingOrder }) {
  const { t } = useTranslation('greetings');
  const isOpen = order.status === 'paid';
  return (
    <Card gap={10} onPress={() => router.push(`/greetings/${order.id}`)}>
      <HStack gap={12}>
        <IconTile icon={OCCASION_ICONS[order.occasion]} tone={isOpen ? 'warning' : 'neutral'} />
        <VStack isFlexible>
          <AppText variant="title3">{useGreetingTitle(order)}</AppText>
          <AppText variant="caption" color="textTertiary">
            {`${t(`occasions.${order.occasion}`)} · ${formatDay(order.occasionDate)}`}
          </AppText>
        </VStack>
        <GreetingStatusPill order={order} />
      </HStack>
      {isOpen && order.request && (
        <AppText color="textSecondary" numberOfLines={2}>
          {order.request.note}
        </AppText>
      )}
      {isOpen && (
        <AppText variant="label" color={isUrgent(order.dueAt) ? 'warning' : 'textTertiary'}>
          {t('due', { dueAt: toDisplayedDeadline(order.dueAt) })}
        </AppText>
      )}
    </Card>
  );
}
