import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { MarketItem } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { openReportSheet } from '@/features/reports/reportStore';
import { navigateBack } from '@/lib/navigation';
import { shareLink } from '@/lib/shareLink';
import { useAccount } from '@/stores/authStore';

interface ListingActionsProps {
  listing: Pick<MarketItem, 'id' | 'title' | 'star' | 'visibility'>;
  targetType: 'market_item' | 'auction';
  path: string;
  variant?: 'overlay' | 'filled';
}

/** The header buttons of an item's or an auction's page: share and report. */
export function ListingActions({ listing, targetType, path, variant }: ListingActionsProps) {
  const { t } = useTranslation();
  const isSeller = useAccount().id === listing.star.id;
  const reportListing = () =>
    openReportSheet({
      targetType,
      targetId: listing.id,
      author: listing.star,
      text: listing.title,
      onReported: navigateBack,
    });
  return (
    <>
      {listing.visibility === 'visible' && (
        <IconButton
          icon={Share}
          label={t('share')}
          variant={variant}
          onPress={() => shareLink(listing.title, path)}
        />
      )}
      {!isSeller && (
        <IconButton icon={Flag} label={t('report')} variant={variant} onPress={reportListing} />
      )}
    </>
  );
}
