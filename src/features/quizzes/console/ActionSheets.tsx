import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { closeQuiz, dismissQuizDisputes, voidQuiz } from '@/api/generated/quizzes';
import { DateTimeField } from '@/components/ui/DateField';
import { QueryView } from '@/components/ui/QueryView';
import { getServerTime } from '@/lib/serverTime';
import { ReasonSheet } from '../components/ReasonSheet';
import { useCloseImpact } from '../hooks/useStaffQuizzes';
import { ImpactPreview } from './ImpactPreview';
import type { StaffSheetProps } from './ResultSheet';

function CloseImpact({ quizId, closesAt }: { quizId: string; closesAt: Date }) {
  const { t } = useTranslation('quizzes');
  const query = useCloseImpact(quizId, closesAt.toISOString());
  return (
    <QueryView query={query} skeleton={{ heights: [96] }}>
      {({ revertedCount, removedCount }) => (
        <ImpactPreview
          figures={[
            {
              value: revertedCount,
              label: t('impact.reverted', { count: revertedCount }),
              color: 'warning',
            },
            {
              value: removedCount,
              label: t('impact.removed', { count: removedCount }),
              color: 'danger',
            },
          ]}
        />
      )}
    </QueryView>
  );
}

export function CloseSheet({ quiz, ...sheetProps }: StaffSheetProps) {
  const { t } = useTranslation('quizzes');
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('close.title')}
      subtitle={t('close.message')}
      label={t('console.reason')}
      submitLabel={t('close.submit')}
      successMessage={t('close.done')}
      send={(reason) => closeQuiz(quiz.id, { reason })}
    />
  );
}

export function RetroactiveCloseSheet({ quiz, ...sheetProps }: StaffSheetProps) {
  const { t } = useTranslation('quizzes');
  const [closesAt, setClosesAt] = useState(() =>
    dayjs(Math.min(getServerTime(), Date.parse(quiz.closesAt) - 1))
      .startOf('minute')
      .toDate(),
  );
  const isInRange =
    closesAt >= new Date(quiz.opensAt) &&
    closesAt < new Date(quiz.closesAt) &&
    closesAt.getTime() <= getServerTime();
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('retroactive.title')}
      subtitle={t('retroactive.message')}
      label={t('console.reason')}
      submitLabel={t('retroactive.submit')}
      successMessage={t('close.done')}
      send={(reason) => closeQuiz(quiz.id, { reason, closesAt: closesAt.toISOString() })}
    >
      <DateTimeField
        label={t('retroactive.date')}
        timeLabel={t('retroactive.time')}
        error={isInRange ? undefined : t('errors.quiz_close_time_invalid')}
        value={closesAt}
        onChange={(time) => setClosesAt(dayjs(time).startOf('minute').toDate())}
      />
      {isInRange && <CloseImpact quizId={quiz.id} closesAt={closesAt} />}
    </ReasonSheet>
  );
}

export function VoidSheet({ quiz, ...sheetProps }: StaffSheetProps) {
  const { t } = useTranslation('quizzes');
  const winnerCount = quiz.answerDistribution?.[quiz.result?.correctIndex ?? -1] ?? 0;
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('void.title')}
      subtitle={t('void.message')}
      label={t('console.reason')}
      submitLabel={t('void.submit')}
      successMessage={t('void.done')}
      isDestructive
      send={(reason) => voidQuiz(quiz.id, { reason })}
    >
      <ImpactPreview
        figures={[
          { value: quiz.answerCount, label: t('impact.notified', { count: quiz.answerCount }) },
          { value: winnerCount, label: t('impact.lose', { count: winnerCount }), color: 'danger' },
        ]}
      />
    </ReasonSheet>
  );
}

export function DismissSheet({ quiz, ...sheetProps }: StaffSheetProps) {
  const { t } = useTranslation('quizzes');
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('dismiss.title')}
      subtitle={t('dismiss.message', { count: quiz.openDisputeCount })}
      label={t('dismiss.label')}
      submitLabel={t('dismiss.submit')}
      successMessage={t('dismiss.done')}
      send={(reply) => dismissQuizDisputes(quiz.id, { reply })}
    />
  );
}
