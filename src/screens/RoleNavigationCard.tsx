import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';
import { useAccount } from '@/stores/authStore';

const DESTINATIONS = {
  staff: { icon: ShieldCheck, path: '/console' },
  verified: { icon: MicVocal, path: '/studio' },
  pending: { icon: MicVocal, path: '/studio' },
  rejected: { icon: MicVocal, path: '/apply' },
};

/** Opens Studio or the Console. Renders nothing for a fan who has not applied. */
export function RoleNavigationCard() {
  const { t } = useTranslation('home');
  const { role, starStatus } = useAccount();
  const kind = role === 'staff' ? role : starStatus;
  if (kind === null) return null;
  return (
    <Card
      tone="warning"
      onPress={() => router.push(DESTINATIONS[kind].path)}
      style={{ padding: 11 }}
    >
      <HStack gap={12}>
        <IconTile icon={DESTINATIONS[kind].icon} tone="warning" />
        <VStack isFlexible>
          <AppText variant="title3">{t(`roleCard.${kind}.title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`roleCard.${kind}.message`)}
          </AppText>
        </VStack>
        <ChevronRight size={18} color={colors.textTertiary} />
      </HStack>
    </Card>
  );
}
