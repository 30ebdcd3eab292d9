import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import type { QaCatalog, Star } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { useQaCatalog } from '../hooks/useQa';
import { BundlePicker, toPurchaseItem } from './BundlePicker';
import { CounterCard } from './CounterCard';

function openThread({ thread }: Partial<QaCatalog> = {}): void {
  if (thread) router.push(`/questions/${thread.id}`);
}

export function StarQaTab({ star }: { star: Star }) {
  const { t } = useTranslation('qa');
  const query = useQaCatalog(star.id);
  const purchase = usePurchase(toPurchaseItem, {
    onGranted: () => void query.refetch().then(({ data }) => openThread(data)),
  });
  const name = getFirstName(star.displayName);

  if (useAccount().id === star.id) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={t('profile.ownTitle')}
        message={t('profile.ownMessage')}
        action={{ label: t('profile.manage'), onPress: () => router.push('/studio/qa') }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={{ heights: [56, 56, 56] }}>
      {(catalog) => (
        <>
          {catalog.thread && (
            <CounterCard
              thread={catalog.thread}
              action={
                <Button
                  label={t('profile.open')}
                  variant="inverse"
                  isCompact
                  onPress={() => openThread(catalog)}
                />
              }
            />
          )}
          {catalog.offers.length > 0 && (
            <Section title={t('profile.title', { name })}>
              <AppText color="textSecondary">{t('profile.description', { name })}</AppText>
            </Section>
          )}
          <BundlePicker catalog={catalog} isBuying={purchase.isPending} onBuy={purchase.run} />
        </>
      )}
    </QueryView>
  );
}
