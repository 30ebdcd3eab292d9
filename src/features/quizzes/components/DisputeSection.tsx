import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizDetail } from '@/api/generated/api.schemas';
import { disputeQuizResult } from '@/api/generated/quizzes';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ReasonSheet } from './ReasonSheet';

export function DisputeSection({ quiz }: { quiz: QuizDetail }) {
  const { t } = useTranslation('quizzes');
  const [isOpen, setIsOpen] = useState(false);
  const { myDispute } = quiz;
  return (
    <>
      {myDispute ? (
        <Notice
          icon={Scale}
          title={t(`dispute.status.${myDispute.status}`)}
          message={myDispute.reply ?? t('dispute.pending')}
        />
      ) : (
        <Button
          label={t('dispute.title')}
          variant="plain"
          icon={MessageCircleWarning}
          isCompact
          onPress={() => setIsOpen(true)}
        />
      )}
      <ReasonSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('dispute.title')}
        subtitle={t('dispute.message')}
        label={t('dispute.label')}
        submitLabel={t('dispute.submit')}
        successMessage={t('dispute.sent')}
        maxLength={500}
        send={(reason) => disputeQuizResult(quiz.id, { reason })}
      />
    </>
  );
}
