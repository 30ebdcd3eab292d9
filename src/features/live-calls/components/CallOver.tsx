import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LiveCall } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LightStrip } from '@/components/ui/LightStrip';
import { IconText } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { colors } from '@/constants/theme';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { getFirstName } from '@/lib/format';
import { SelfPreview } from './SelfPreview';

const openSummary = (slotId: string) => router.replace(`/calls/${slotId}/summary`);

export function CallEnding() {
  const { t } = useTranslation('liveCalls');
  return (
    <Screen backButton="close">
      <VStack gap={16} align="center" justify="center" isFlexible>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <AppText role="status" variant="title2">
          {t('ending')}
        </AppText>
      </VStack>
    </Screen>
  );
}

interface CallOverProps {
  call: LiveCall;
  room: Room;
  onNextCall: (slotId: string) => void;
}

/** Leads to the summary, unless the star has another fan due. */
export function CallOver({ call: { slotId, nextCall, partner }, room, onNextCall }: CallOverProps) {
  const { t } = useTranslation('liveCalls');
  const hasNextCall = nextCall !== null;
  useEffect(() => {
    if (!hasNextCall) openSummary(slotId);
  }, [hasNextCall, slotId]);
  if (!nextCall) return <CallEnding />;

  const footer = (
    <ActionBar>
      <Button label={t('next.summary')} variant="secondary" onPress={() => openSummary(slotId)} />
      <Button
        label={t('next.action')}
        icon={ArrowRight}
        isFlexible
        onPress={() => onNextCall(nextCall.slotId)}
      />
    </ActionBar>
  );
  return (
    <Screen title={t('next.title')} backButton="close" gap={12} footer={footer}>
      <SelfPreview room={room} />
      <IconText
        icon={Eye}
        text={t('next.disconnected', { name: getFirstName(partner.displayName) })}
      />
      <Card tone="accent" style={styles.nextCard}>
        <LightStrip />
        <AppText variant="label" color="warning">
          {t('next.label')}
        </AppText>
        <Byline
          user={nextCall.fan}
          avatarSize={48}
          subtitle={t('next.time', { startAt: nextCall.startAt })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ nextCard: { paddingBottom: 28 } });
