import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Audition, AuditionRound } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { VisibilityPill } from '@/components/VisibilityPill';
import { colors, radii } from '@/constants/theme';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';
import { formatDuration } from '@/lib/format';

const MARKER_SIZE = 28;

type Submission = NonNullable<AuditionRound['submission']>;

function OwnVideo({ submission: { video, visibility, feedback } }: { submission: Submission }) {
  const { t } = useTranslation('auditions');
  const [isPlaying, setIsPlaying] = useState(false);
  const isPlayable = video.status === 'approved' || video.status === 'pending_review';
  return (
    <Card style={styles.video}>
      <HStack gap={12}>
        <RemoteImage url={isPlayable ? video.smallUrl : null} style={styles.thumbnail} />
        <VStack gap={4} align="flex-start" isFlexible>
          <AppText variant="bodyStrong">{t('yourVideo')}</AppText>
          {visibility === 'visible' ? (
            <AppText variant="numberSmall" color="textTertiary">
              {formatDuration(video.durationMs ?? 0)}
            </AppText>
          ) : (
            <VisibilityPill visibility={visibility} />
          )}
        </VStack>
        {isPlayable && (
          <IconButton
            icon={Play}
            label={t('playOwnVideo')}
            onPress={() => setIsPlaying(!isPlaying)}
          />
        )}
      </HStack>
      {isPlaying && <VideoPlayer url={video.url} posterUrl={video.mediumUrl} startsPlaying />}
      {feedback !== '' && (
        <VStack gap={2}>
          <AppText variant="label" color="warning">
            {t('feedback')}
          </AppText>
          <AppText color="textSecondary">{feedback}</AppText>
        </VStack>
      )}
    </Card>
  );
}

function RoundMarker({ round, isCurrent }: { round: AuditionRound; isCurrent: boolean }) {
  return (
    <View aria-hidden style={[styles.marker, isCurrent && styles.currentMarker]}>
      {round.publishedAt ? (
        <Check size={14} strokeWidth={3} color={colors.success} />
      ) : (
        <AppText
          variant="number"
          color={isCurrent ? 'onAccent' : 'textTertiary'}
          maxFontSizeMultiplier={1}
        >
          {round.round}
        </AppText>
      )}
    </View>
  );
}

export function RoundTimeline({ audition }: { audition: Audition }) {
  const { t } = useTranslation('auditions');
  const isCompleted = audition.status === 'completed';
  // An audition ends early when nobody is shortlisted; its later rounds never take place.
  const rounds = isCompleted ? audition.rounds.slice(0, audition.currentRound) : audition.rounds;
  return (
    <VStack>
      {rounds.map((round) => {
        const { publishedAt, closesAt, submission } = round;
        const isLast = round.round === rounds.length;
        return (
          <HStack key={round.round} gap={12} align="stretch">
            <VStack align="center">
              <RoundMarker
                round={round}
                isCurrent={!isCompleted && round.round === audition.currentRound}
              />
              {!isLast && <View style={styles.line} />}
            </VStack>
            <VStack gap={2} isFlexible style={!isLast && styles.round}>
              <AppText variant="headline">{t('round', { round: round.round })}</AppText>
              <AppText variant="caption" color="textTertiary">
                {publishedAt ? t('resultsPublished', { publishedAt }) : t('deadline', { closesAt })}
              </AppText>
              <AppText color="textSecondary">{round.task}</AppText>
              {submission && <OwnVideo submission={submission} />}
            </VStack>
          </HStack>
        );
      })}
    </VStack>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  currentMarker: { backgroundColor: colors.warning },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  round: { paddingBottom: 20 },
  video: { marginTop: 8, padding: 12 },
  thumbnail: { width: 48, height: 60, borderRadius: radii.small },
});
