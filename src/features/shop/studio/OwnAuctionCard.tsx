import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gavel from 'lucide-react-native/icons/gavel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Auction } from '@/api/generated/api.schemas';
import { withdrawAuction } from '@/api/generated/auctions';
import { useAction } from '@/api/useAction';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { VisibilityPill } from '@/components/VisibilityPill';
import { colors, sizes } from '@/constants/theme';
import { formatMoney } from '@/lib/format';
import { confirmAction, showActionMenu } from '@/stores/dialogStore';
import { PhasePill } from '../auctions/AuctionPills';
import { getAuctionPriceCents } from '../auctions/AuctionPrice';
import { useAuctionPhase } from '../auctions/useAuctions';
import { ProductRow } from '../components/ProductRow';
import { shopKeys } from '../shopKeys';

export function OwnAuctionCard({ auction }: { auction: Auction }) {
  const { t } = useTranslation(['auctions', 'shop', 'common']);
  const phase = useAuctionPhase(auction);
  const isEditable = auction.status === 'active' && auction.bidCount === 0;
  const withdrawal = useAction(() => withdrawAuction(auction.id), { invalidates: [shopKeys.all] });
  const openAuction = () => router.push(`/auctions/${auction.id}`);
  const confirmWithdrawal = () =>
    confirmAction(
      {
        title: t('studio.withdrawal.title'),
        message: t('studio.withdrawal.message'),
        confirmLabel: t('studio.withdrawal.action'),
        isDestructive: true,
      },
      withdrawal.run,
    );
  const openMenu = () =>
    showActionMenu(
      [
        { label: t('shop:studio.view'), icon: Gavel, onPress: openAuction },
        {
          label: t('common:edit'),
          icon: Pencil,
          onPress: () => router.push(`/studio/shop/auction?auctionId=${auction.id}`),
        },
        {
          label: t('studio.withdrawal.action'),
          icon: EyeOff,
          isDestructive: true,
          onPress: confirmWithdrawal,
        },
      ],
      auction.title,
    );
  return (
    <Card onPress={isEditable ? openMenu : openAuction}>
      <ProductRow
        imageUrl={auction.media[0]?.smallUrl}
        title={auction.title}
        subtitle={`${formatMoney(getAuctionPriceCents(auction))} · ${t('bidCount', { count: auction.bidCount })}`}
        trailing={isEditable && <Ellipsis size={sizes.icon} color={colors.textTertiary} />}
      >
        {phase === 'paused' ? (
          <VisibilityPill visibility={auction.visibility} />
        ) : (
          <PhasePill phase={phase} />
        )}
        {phase === 'live' && (
          <Countdown deadline={auction.endsAt} variant="numberSmall" color="textSecondary" />
        )}
      </ProductRow>
    </Card>
  );
}
