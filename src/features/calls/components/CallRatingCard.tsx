import { useMutation, useQueryClient } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showError } from '@/api/errorMessage';
import type { CallBookingDetail, CallRating, CallRatingTag } from '@/api/generated/api.schemas';
import { rateCall } from '@/api/generated/calls';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { callKeys } from '../hooks/useCalls';

const SCORES = [1, 2, 3, 4, 5];
const MIN_POSITIVE_SCORE = 4;

function listOfferedTags(score: number, isFan: boolean): CallRatingTag[] {
  const videoTag = score >= MIN_POSITIVE_SCORE ? 'clear_video' : 'connection_problems';
  return isFan ? ['warm', 'prepared', videoTag] : ['warm', videoTag];
}

/** Every tap is shown at once and saved in order; a failed save reverts to the stored rating. */
function useRating(booking: CallBookingDetail) {
  const queryClient = useQueryClient();
  const [edit, setEdit] = useState<CallRating>();
  const { mutate, isPending } = useMutation({
    mutationFn: (rating: CallRating) => rateCall(booking.id, rating),
    scope: { id: `callRating:${booking.id}` },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: callKeys.booking(booking.id) }),
    onError(error) {
      setEdit(undefined);
      showError(error);
    },
  });
  function saveRating(rating: CallRating) {
    setEdit(rating);
    mutate(rating);
  }
  return { rating: edit ?? booking.rating, isPending, saveRating };
}

export function CallRatingCard({ booking, isFan }: { booking: CallBookingDetail; isFan: boolean }) {
  const { t } = useTranslation('calls');
  const { rating, isPending, saveRating } = useRating(booking);
  const { score = 0, tags = [] } = rating ?? {};

  function selectScore(nextScore: number) {
    playHaptic('selection');
    const offeredTags = listOfferedTags(nextScore, isFan);
    saveRating({ score: nextScore, tags: tags.filter((tag) => offeredTags.includes(tag)) });
  }
  const toggleTag = (tag: CallRatingTag) =>
    saveRating({
      score,
      tags: tags.includes(tag) ? tags.filter((entry) => entry !== tag) : [...tags, tag],
    });

  return (
    <Card gap={2}>
      <AppText role="heading" variant="headline" align="center">
        {t('rating.title')}
      </AppText>
      <HStack role="radiogroup" gap={4} justify="center">
        {SCORES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('rating.score', { count: value })}
            aria-checked={value === score}
            onPress={() => selectScore(value)}
            style={styles.star}
          >
            <Star
              size={30}
              color={value <= score ? colors.warning : colors.textTertiary}
              fill={value <= score ? colors.warning : colors.transparent}
              strokeWidth={1.5}
            />
          </Touchable>
        ))}
      </HStack>
      {score > 0 && (
        <HStack justify="center" wraps style={styles.tags}>
          {listOfferedTags(score, isFan).map((tag) => (
            <Chip
              key={tag}
              label={t(`rating.tags.${tag}`)}
              isSelected={tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </HStack>
      )}
      <AppText role="status" variant="footnote" color="textTertiary" align="center">
        {t(score > 0 && !isPending ? 'rating.saved' : 'rating.private')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tags: { rowGap: 0 },
});
