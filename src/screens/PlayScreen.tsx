import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AuditionsPane } from '@/features/auditions/sections';
import { GroupsPane } from '@/features/groups/sections';
import { QuizRankButton, QuizzesPane } from '@/features/quizzes/sections';

const PANES = [
  { value: 'quizzes', Pane: QuizzesPane },
  { value: 'groups', Pane: GroupsPane },
  { value: 'auditions', Pane: AuditionsPane },
] as const;

export function PlayScreen() {
  const { t } = useTranslation(['home', 'common']);
  const { pane } = useLocalSearchParams<{ pane?: string }>();
  const { value, Pane } = PANES.find((entry) => entry.value === pane) ?? PANES[0];
  const options = PANES.map((entry) => ({ value: entry.value, label: t(`play.${entry.value}`) }));
  return (
    <Screen
      isTab
      layout="fill"
      title={t('common:tabs.play')}
      headerRight={<QuizRankButton />}
      toolbar={
        <SegmentedControl
          options={options}
          value={value}
          onChange={(nextPane) => router.setParams({ pane: nextPane })}
        />
      }
    >
      <Pane />
    </Screen>
  );
}
