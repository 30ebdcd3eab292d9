import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { Audition, AuditionWinner } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconText, Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';
import { openReportSheet } from '@/features/reports/reportStore';
import { useAccount } from '@/stores/authStore';

function WinnerCard({ winner: { submissionId, user, video } }: { winner: AuditionWinner }) {
  const { t } = useTranslation();
  const isViewer = useAccount().id === user.id;
  const reportVideo = () =>
    openReportSheet({ targetType: 'audition_entry', targetId: submissionId, author: user });
  return (
    <Card tone="warning">
      <HStack gap={12}>
        <Avatar user={user} />
        <VStack isFlexible>
          <UserName user={user} variant="title3" />
        </VStack>
        {!isViewer && (
          <IconButton icon={Flag} label={t('report')} variant="plain" onPress={reportVideo} />
        )}
      </HStack>
      <VideoPlayer url={video.url} posterUrl={video.mediumUrl} aspectRatio={1} />
    </Card>
  );
}

export function Winners({ audition: { winnerCount, showcasedWinners } }: { audition: Audition }) {
  const { t } = useTranslation('auditions');
  const privateCount = winnerCount - showcasedWinners.length;
  if (winnerCount === 0) return <Notice icon={Trophy} title={t('winners.none')} />;
  return (
    <Section title={t('winners.title', { count: winnerCount })}>
      {showcasedWinners.map((winner) => (
        <WinnerCard key={winner.submissionId} winner={winner} />
      ))}
      {privateCount > 0 && (
        <IconText icon={EyeOff} text={t('winners.privateCount', { count: privateCount })} />
      )}
    </Section>
  );
}
