import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListQuizzesParams, Quiz } from '@/api/generated/api.schemas';
import { Chip, HorizontalScroll, type Choice } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { VStack } from '@/components/ui/Stack';
import { useFieldOptions } from '@/components/useFieldOptions';
import { showActionMenu } from '@/stores/dialogStore';
import { QuizCard } from './components/QuizCard';
import { QuizRow } from './components/QuizRow';
import { StreakCard } from './components/StreakCard';
import { useQuizSynchronization } from './hooks/useQuizSynchronization';
import { useQuizList, useQuizOverview, type QuizListFilter } from './hooks/useQuizzes';

function FieldFilter({
  field,
  onChange,
}: {
  field: ListQuizzesParams['field'];
  onChange: (field: ListQuizzesParams['field']) => void;
}) {
  const { t } = useTranslation('quizzes');
  const options = useFieldOptions();
  const selected = options.find((option) => option.value === field);
  const actions = [
    { value: undefined, label: t('list.allFields'), icon: LayoutGrid },
    ...options,
  ].map(({ value, label, icon = LayoutGrid }) => ({
    label,
    icon,
    onPress: () => onChange(value),
  }));
  return (
    <Chip
      label={selected?.label ?? t('list.field')}
      icon={selected?.icon ?? SlidersHorizontal}
      onPress={() => showActionMenu(actions, t('list.field'))}
    />
  );
}

/** The Quizzes segment of the Play tab. */
export function QuizzesPane() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const [filter, setFilter] = useState<QuizListFilter>('all');
  const [field, setField] = useState<ListQuizzesParams['field']>();
  const query = useQuizList(filter, field);
  const { data: overview } = useQuizOverview();
  const counts = field ? undefined : overview;
  const filters: Choice<QuizListFilter>[] = [
    { value: 'all', label: t('list.all') },
    { value: 'open', label: t('list.open'), count: counts?.openCount },
    { value: 'locked', label: t('list.locked'), count: counts?.lockedCount },
    { value: 'decided', label: t('list.decided') },
  ];
  const isLeading = (quiz: Quiz) => quiz.status === 'open' && quiz.id === query.data?.[0]?.id;

  function clearFilters() {
    setFilter('all');
    setField(undefined);
  }
  const emptyAction =
    filter === 'all' && !field
      ? { label: t('rules.title'), onPress: () => router.push('/quizzes/rules') }
      : { label: t('list.showAll'), onPress: clearFilters };

  return (
    <PagedList
      query={query}
      gap={0}
      skeleton={{ heights: [216, 64, 64] }}
      getItemType={(quiz) => (isLeading(quiz) ? 'card' : 'row')}
      renderItem={(quiz) =>
        isLeading(quiz) ? (
          <View style={styles.card}>
            <QuizCard quiz={quiz} />
          </View>
        ) : (
          <QuizRow quiz={quiz} />
        )
      }
      empty={{
        icon: Trophy,
        title: t(`list.empty.${filter}`),
        message: t('list.emptyMessage'),
        action: emptyAction,
      }}
      header={
        <VStack gap={8} style={styles.header}>
          {overview && (
            <StreakCard streak={overview.streak} onPress={() => router.push('/quizzes/record')} />
          )}
          <HorizontalScroll>
            {filters.map(({ value, ...chip }) => (
              <Chip
                key={value}
                {...chip}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
            <FieldFilter field={field} onChange={setField} />
          </HorizontalScroll>
        </VStack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -6 },
  card: { paddingBottom: 4 },
});
