import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffQuizDetail } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedSection } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Byline } from '@/components/ui/UserName';
import { useQuizDisputes } from '../hooks/useStaffQuizzes';
import { getOptionLabel } from '../quizRules';

export function DisputeList({ quiz, onDismiss }: { quiz: StaffQuizDetail; onDismiss: () => void }) {
  const { t } = useTranslation('quizzes');
  const query = useQuizDisputes(quiz.id);
  return (
    <Section title={t('console.disputes')}>
      <PagedSection
        query={query}
        gap={8}
        skeleton={{ heights: [96] }}
        empty={<View />}
        renderItem={(dispute) => (
          <Card tone="danger" gap={8}>
            <Byline
              user={dispute.user}
              subtitle={t('console.disputeByline', {
                option: getOptionLabel(quiz, dispute.choice),
                time: dispute.createdAt,
              })}
            />
            <AppText>{dispute.reason}</AppText>
          </Card>
        )}
      />
      <Button label={t('dismiss.title')} variant="secondary" isCompact onPress={onDismiss} />
    </Section>
  );
}
