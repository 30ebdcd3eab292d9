import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { AuditionEntryStatus, AuditionSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { CoverCard } from '@/components/ui/CoverCard';
import { PricePill, StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import type { Tone } from '@/constants/theme';
import { useAuditionStatus } from '../hooks/useAuditions';

export const ENTRY_TONES = {
  submitted: 'success',
  shortlisted: 'warning',
  eliminated: 'neutral',
  winner: 'warning',
} satisfies Record<AuditionEntryStatus, Tone>;

export function AuditionCard({ audition, path }: { audition: AuditionSummary; path: string }) {
  const { t } = useTranslation(['auditions', 'common']);
  const status = useAuditionStatus(audition);
  const { cover, entry, opensAt, closesAt, currentRound, roundCount } = audition;
  const isOpenToAll = status === 'open' && currentRound === 1;
  return (
    <CoverCard
      imageUrl={cover.mediumUrl}
      blurhash={cover.blurhash}
      height={230}
      onPress={() => router.push(path)}
      header={
        <HStack isFlexible justify="space-between" wraps>
          <StatusPill
            label={t(`status.${status}`, { opensAt, closesAt })}
            icon={Timer}
            tone="overlay"
          />
          <StatusPill
            label={
              audition.visibility === 'visible'
                ? t(`common:fields.${audition.field}`)
                : t(`common:visibility.${audition.visibility}`)
            }
            tone="overlay"
          />
        </HStack>
      }
    >
      <AppText variant="title2">{audition.title}</AppText>
      <HStack justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {t('roundOf', { round: currentRound, roundCount })} ·{' '}
          {t('entrantCount', { count: audition.entrantCount })}
        </AppText>
        {entry && (
          <StatusPill label={t(`entry.${entry.status}.label`)} tone={ENTRY_TONES[entry.status]} />
        )}
        {!entry && isOpenToAll && <PricePill label={t('freeToEnter')} />}
      </HStack>
    </CoverCard>
  );
}
