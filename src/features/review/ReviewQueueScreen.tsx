import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseSeverity, ReviewQueueName } from '@/api/generated/api.schemas';
import { claimNextCase } from '@/api/generated/review';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { showToast } from '@/lib/toast';
import { CaseRow } from './components/CaseRow';
import { QueueStats } from './components/QueueStats';
import { useCases, useQueueSummary } from './hooks/useReview';
import { getCasePath } from './paths';

const QUEUE_NAMES = Object.values(ReviewQueueName);
const COUNT_KEYS = { reports: 'reportCount', held: 'heldCount', appeals: 'appealCount' } as const;

export function ReviewQueueScreen() {
  const { t } = useTranslation(['review', 'common']);
  const params = useLocalSearchParams<{ queue?: string }>();
  const queue = QUEUE_NAMES.find((name) => name === params.queue) ?? 'reports';
  const [filter, setFilter] = useState<{ severity?: CaseSeverity } | null>(null);
  const summary = useQueueSummary().data;
  const cases = useCases(queue, filter?.severity);
  const nextCase = useAction(() => claimNextCase({ queue }), {
    onSuccess: ({ caseId }) =>
      caseId
        ? router.push(getCasePath(caseId))
        : showToast({ message: t('queue.noneAvailable'), tone: 'warning' }),
  });

  const header = (
    <VStack gap={8}>
      <QueueStats summary={summary} />
      <Tabs
        options={QUEUE_NAMES.map((value) => ({
          value,
          label: t(`queues.${value}`),
          count: summary?.[COUNT_KEYS[value]],
        }))}
        value={queue}
        onChange={(value) => router.setParams({ queue: value })}
      />
      {filter && (
        <ChipGroup
          options={[
            { value: undefined, label: t('common:all') },
            ...Object.values(CaseSeverity).map((value) => ({
              value,
              label: t(`severities.${value}`),
            })),
          ]}
          value={filter.severity}
          onChange={(severity) => setFilter({ severity })}
        />
      )}
    </VStack>
  );

  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('queue.title')}
      layout="fill"
      headerRight={
        <IconButton
          icon={SlidersHorizontal}
          label={t('queue.filter')}
          variant={filter ? 'inverse' : 'filled'}
          onPress={() => setFilter(filter ? null : {})}
        />
      }
      footer={
        <ActionBar>
          <Button
            label={t('queue.next')}
            isFlexible
            isDisabled={summary?.[COUNT_KEYS[queue]] === 0}
            isLoading={nextCase.isPending}
            onPress={nextCase.run}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={cases}
        gap={8}
        header={header}
        skeleton={{ heights: [84, 84, 84, 84] }}
        renderItem={(item) => <CaseRow item={item} />}
        empty={{
          icon: ShieldCheck,
          title: t('queue.emptyTitle'),
          message: t(filter?.severity ? 'queue.emptyFiltered' : `queue.empty.${queue}`),
          action: { label: t('queue.emptyAction'), onPress: () => router.push('/console/uploads') },
        }}
      />
    </Screen>
  );
}
