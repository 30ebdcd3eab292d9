import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { VisibilityPill } from '@/components/VisibilityPill';
import { openReportSheet } from '@/features/reports/reportStore';
import { getFirstName } from '@/lib/format';
import { getOptionLabel } from '../quizRules';

export function StarAnswer({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quizzes');
  const { featuredStar, starAnswer } = quiz;
  if (!featuredStar || !starAnswer) return null;
  const { id: targetId, comment } = starAnswer;
  const isOwn = quiz.viewerRole === 'featured_star';
  return (
    <HStack gap={12}>
      <Avatar user={featuredStar} size={44} />
      <VStack gap={2} align="flex-start" isFlexible>
        <UserName user={featuredStar} variant="captionStrong" color="warning" numberOfLines={2}>
          {t('star.answered', {
            name: getFirstName(featuredStar.displayName),
            option: getOptionLabel(quiz, starAnswer.choice),
          })}
        </UserName>
        {comment !== '' && <AppText>{t('star.quote', { comment })}</AppText>}
        {isOwn && <VisibilityPill visibility={starAnswer.visibility} />}
      </VStack>
      {comment !== '' && !isOwn && (
        <IconButton
          icon={Flag}
          label={t('star.report')}
          variant="plain"
          onPress={() =>
            openReportSheet({ targetType: 'quiz', targetId, author: featuredStar, text: comment })
          }
        />
      )}
    </HStack>
  );
}
