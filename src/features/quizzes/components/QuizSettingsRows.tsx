import { useQueryClient } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import type { QuizPreferences } from '@/api/generated/api.schemas';
import { saveQuizPreferences } from '@/api/generated/quizzes';
import { useAction } from '@/api/useAction';
import { SwitchRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';
import { quizKeys } from '../hooks/quizKeys';
import { useQuizPreferences } from '../hooks/useQuizzes';

export function QuizSettingsRows() {
  const { t } = useTranslation('quizzes');
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const query = useQuizPreferences();
  const save = useAction((preferences: QuizPreferences) => saveQuizPreferences(preferences), {
    async onSuccess(preferences) {
      const isReminderNew = preferences.remindersEnabled && !query.data?.remindersEnabled;
      queryClient.setQueryData(quizKeys.preferences, preferences);
      if (isReminderNew && !(await notifier.register()))
        showToast({ message: t('settings.permissionDenied'), tone: 'warning' });
    },
  });
  const preferences = save.isPending ? save.input : query.data;
  if (!preferences) return <QueryPlaceholder query={query} skeleton={{ heights: [120] }} />;

  return (
    <>
      <SwitchRow
        icon={AlarmClock}
        title={t('settings.reminders')}
        subtitle={t('settings.remindersHint')}
        value={preferences.remindersEnabled}
        onChange={(remindersEnabled) => save.run({ ...preferences, remindersEnabled })}
      />
      <SwitchRow
        icon={EyeOff}
        title={t('settings.hideResults')}
        subtitle={t('settings.hideResultsHint')}
        value={preferences.hideQuizResults}
        onChange={(hideQuizResults) => save.run({ ...preferences, hideQuizResults })}
      />
    </>
  );
}
