import { useTranslation } from 'react-i18next';
import type { GreetingOrder } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FactColumns } from '@/components/ui/Facts';
import { formatWeekday } from '@/lib/format';

export function RequestCard({ order }: { order: GreetingOrder }) {
  const { t } = useTranslation('greetings');
  return (
    <Card>
      <FactColumns
        facts={[
          { label: t('request.occasion'), value: t(`occasions.${order.occasion}`) },
          { label: t('form.date'), value: formatWeekday(order.occasionDate) },
        ]}
      />
      <Divider />
      <AppText color={order.request ? 'textPrimary' : 'textTertiary'}>
        {order.request?.note ?? t('request.hidden')}
      </AppText>
    </Card>
  );
}
