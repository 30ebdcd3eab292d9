import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FanGroup } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/Pill';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { formatMemberCount, getGroupName, isModerator } from '../labels';
import { GroupImage } from './GroupImage';

const MAX_BADGE_COUNT = 99;

function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation('fanGroups');
  return (
    <View accessible aria-label={t('unreadCount', { count })} style={styles.badge}>
      <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function GroupRow({ group }: { group: FanGroup }) {
  const { t } = useTranslation('fanGroups');
  const { lastMessage, unreadCount, star } = group;
  const subtitle = lastMessage
    ? `${getFirstName(lastMessage.sender.displayName)}: ${lastMessage.text}`
    : `${star.displayName} · ${formatMemberCount(group.memberCount)}`;
  return (
    <Card onPress={() => router.push(`/groups/${group.id}`)} style={styles.card}>
      <HStack gap={12}>
        <GroupImage star={star} size={52} />
        <VStack gap={2} isFlexible>
          <AppText variant="headline" numberOfLines={1}>
            {getGroupName(group)}
          </AppText>
          <AppText
            variant="caption"
            color={unreadCount > 0 ? 'textSecondary' : 'textTertiary'}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        </VStack>
        {group.isRaidModeOn && isModerator(group.role) && (
          <StatusPill label={t('raid.title')} tone="danger" />
        )}
        {unreadCount > 0 ? (
          <UnreadBadge count={unreadCount} />
        ) : (
          <ChevronRight size={18} color={colors.textTertiary} />
        )}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
