import { router, useLocalSearchParams } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { Star } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { formatMoney } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { isAvailable } from '../callTimes';
import { useCallOffer } from '../hooks/useCalls';

/** The other tabs sell something of their own, and a second price would compete with it. */
const TABS_WITH_BAR = ['activities', 'paid-posts', 'calls'];

export function BookCallActionBar({ star }: { star: Star }) {
  const { t } = useTranslation('calls');
  const { tab = 'activities' } = useLocalSearchParams<{ tab?: string }>();
  const isOwnProfile = useAccount().id === star.id;
  const slot = useCallOffer(star.id).data?.slots.find(isAvailable);
  if (!slot || isOwnProfile || !TABS_WITH_BAR.includes(tab)) return null;
  return (
    <ActionBar
      summary={{
        value: formatMoney(slot.priceCents),
        caption: t('profile.nextSlot', { startAt: slot.startAt }),
      }}
    >
      <Button
        label={t('profile.book')}
        icon={Video}
        isFlexible
        onPress={() => router.push(`/stars/${star.id}/book-call`)}
      />
    </ActionBar>
  );
}
