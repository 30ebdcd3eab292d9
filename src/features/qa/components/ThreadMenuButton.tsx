import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockPrompt } from '@/features/reports/useBlockPrompt';
import { navigateBack } from '@/lib/navigation';
import { showActionMenu } from '@/stores/dialogStore';

export function ThreadMenuButton({ partner }: { partner: UserSummary }) {
  const { t } = useTranslation(['qa', 'common']);
  const promptBlock = useBlockPrompt(navigateBack);
  const openMenu = () =>
    showActionMenu([
      partner.isStar && {
        label: t('thread.viewProfile'),
        icon: UserRound,
        onPress: () => router.push(`/stars/${partner.id}`),
      },
      {
        label: t('common:block'),
        icon: Ban,
        isDestructive: true,
        onPress: () => promptBlock(partner),
      },
    ]);
  return <IconButton icon={Ellipsis} label={t('common:more')} variant="plain" onPress={openMenu} />;
}
