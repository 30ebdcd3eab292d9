import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '@/api/errorMessage';
import type { CheckIn, CheckInCounts } from '@/api/generated/api.schemas';
import { checkInTicket } from '@/api/generated/meetups';
import { useAction } from '@/api/useAction';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { playHaptic } from '@/lib/haptics';
import { TicketScanner } from './components/TicketScanner';
import { eventKeys, useCheckInCounts, useMeetup } from './hooks/useEvents';

function CheckInProgress({ counts }: { counts: CheckInCounts }) {
  const { t } = useTranslation('events');
  const { checkedInCount, ticketCount } = counts;
  return (
    <Card gap={8}>
      <HStack justify="space-between">
        <AppText color="textSecondary">{t('checkIn.done')}</AppText>
        <AppText variant="numberMedium">
          {t('checkIn.count', { checkedInCount, ticketCount })}
        </AppText>
      </HStack>
      <ProgressBar
        label={t('checkIn.done')}
        tone="success"
        progress={checkedInCount / Math.max(1, ticketCount)}
      />
    </Card>
  );
}

function CheckInResult({ result }: { result: CheckIn | Error }) {
  const { t } = useTranslation('events');
  return (
    <View role="alert">
      {result instanceof Error ? (
        <Notice
          icon={CircleX}
          tone="danger"
          title={t('checkIn.refused')}
          message={getErrorMessage(result)}
        />
      ) : (
        <Notice
          icon={CircleCheck}
          tone="success"
          title={t('checkIn.admitted', { name: result.attendee.displayName })}
          message={t('checkIn.at', { time: result.checkedInAt })}
          trailing={<Avatar user={result.attendee} />}
        />
      )}
    </View>
  );
}

function CheckInDesk({ meetupId, counts }: { meetupId: string; counts: CheckInCounts }) {
  const { t } = useTranslation('events');
  const isOnline = useIsOnline();
  const title = useMeetup(meetupId).data?.title;
  const [typedCode, setTypedCode] = useState('');
  const [result, setResult] = useState<CheckIn | Error>();
  const checkIn = useAction((code: string) => checkInTicket(meetupId, { code }), {
    invalidates: [eventKeys.event(meetupId)],
    onSuccess(admission) {
      playHaptic('success');
      setResult(admission);
      setTypedCode('');
    },
    onError(error) {
      playHaptic('error');
      setResult(error);
      return true;
    },
  });
  const canSubmit = isOnline && typedCode.trim() !== '';
  const submitCode = () => canSubmit && checkIn.run(typedCode);

  return (
    <Screen
      eyebrow={title}
      title={t('checkIn.title')}
      headerRight={
        <IconButton
          icon={UsersRound}
          label={t('attendees.title')}
          onPress={() => router.push(`/meetups/${meetupId}/attendees`)}
        />
      }
      footer={
        <ActionBar>
          <Button
            label={t('checkIn.submit')}
            isFlexible
            isDisabled={!canSubmit}
            isLoading={checkIn.isPending}
            onPress={submitCode}
          />
        </ActionBar>
      }
    >
      <CheckInProgress counts={counts} />
      <TicketScanner isBusy={checkIn.isPending} onScan={checkIn.run} />
      {result && <CheckInResult result={result} />}
      <TextField
        label={t('checkIn.code')}
        placeholder="XXXX-XXXX"
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={20}
      />
    </Screen>
  );
}

export function CheckInScreen() {
  const { t } = useTranslation('events');
  const { meetupId } = useLocalSearchParams<{ meetupId: string }>();
  return (
    <QueryScreen
      query={useCheckInCounts(meetupId)}
      title={t('checkIn.title')}
      skeleton={{ heights: [72, 280] }}
    >
      {(counts) => <CheckInDesk meetupId={meetupId} counts={counts} />}
    </QueryScreen>
  );
}
