import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { FanGroup } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useBottomPadding } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { sizes } from '@/constants/theme';
import { getFirstName } from '@/lib/format';

const RULES = [
  { name: 'kindness', icon: HeartHandshake },
  { name: 'privacy', icon: Lock },
  { name: 'spam', icon: Megaphone },
  { name: 'reports', icon: Flag },
] as const;

/** With `isJoining`, the rules follow an invitation to the group. */
export function GroupRules({ group, isJoining }: { group: FanGroup; isJoining: boolean }) {
  const { t } = useTranslation('fanGroups');
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomPadding() }]}>
      <VStack gap={4}>
        <AppText role="heading" variant="title2">
          {t(isJoining ? 'join.title' : 'rules.title')}
        </AppText>
        <AppText color="textSecondary">
          {t(isJoining ? 'join.message' : 'rules.message', {
            name: getFirstName(group.star.displayName),
          })}
        </AppText>
      </VStack>
      <ListGroup>
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="warning"
            title={t(`rules.${name}.title`)}
            subtitle={t(`rules.${name}.message`)}
          />
        ))}
      </ListGroup>
      <HStack>
        <TextLink
          label={t('rules.readAll')}
          isUnderlined
          onPress={() => router.push('/legal/rules')}
        />
      </HStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: sizes.gutter, paddingTop: 8 },
});
