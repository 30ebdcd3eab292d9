import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Rewind from 'lucide-react-native/icons/rewind';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizStatus, StaffQuizDetail } from '@/api/generated/api.schemas';
import { deleteQuiz, duplicateQuiz } from '@/api/generated/quizzes';
import { useAction } from '@/api/useAction';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/lib/navigation';
import { confirmAction } from '@/stores/dialogStore';
import { quizKeys } from '../hooks/quizKeys';

export type StaffSheetName = 'settle' | 'correct' | 'close' | 'retroactive' | 'void' | 'dismiss';

interface StaffQuizActionsProps {
  quiz: StaffQuizDetail;
  status: QuizStatus;
  onOpenSheet: (name: StaffSheetName) => void;
}

export function StaffQuizActions({ quiz, status, onOpenSheet }: StaffQuizActionsProps) {
  const { t } = useTranslation('quizzes');
  const [copyId, setCopyId] = useState(randomUUID);
  const duplicate = useAction(() => duplicateQuiz(quiz.id, { id: copyId }), {
    invalidates: [quizKeys.all],
    successMessage: t('console.duplicated'),
    onSuccess() {
      router.push(`/console/quizzes/${copyId}`);
      setCopyId(randomUUID());
    },
  });
  const remove = useAction(() => deleteQuiz(quiz.id), {
    invalidates: [quizKeys.all],
    successMessage: t('console.deleted'),
    onSuccess: navigateBack,
  });
  const confirmDeletion = () =>
    confirmAction(
      { title: t('console.deleteTitle'), confirmLabel: t('console.delete'), isDestructive: true },
      remove.run,
    );
  const isUnopened = status === 'draft' || status === 'scheduled';

  return (
    <ListGroup>
      <ListRow
        icon={Eye}
        title={t('console.preview')}
        onPress={() => router.push(`/quizzes/${quiz.id}`)}
      />
      {status === 'open' && (
        <ListRow
          icon={Lock}
          title={t('close.title')}
          subtitle={t('close.hint')}
          onPress={() => onOpenSheet('close')}
        />
      )}
      {(status === 'open' || status === 'locked') && (
        <ListRow
          icon={Rewind}
          title={t('retroactive.title')}
          subtitle={t('retroactive.hint')}
          onPress={() => onOpenSheet('retroactive')}
        />
      )}
      <ListRow icon={Copy} title={t('console.duplicate')} onPress={duplicate.run} />
      {!isUnopened && status !== 'void' && (
        <ListRow
          icon={Ban}
          tone="danger"
          title={t('void.title')}
          subtitle={t('void.hint')}
          onPress={() => onOpenSheet('void')}
        />
      )}
      {isUnopened && !quiz.isWordingFrozen && (
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('console.delete')}
          onPress={confirmDeletion}
        />
      )}
    </ListGroup>
  );
}
