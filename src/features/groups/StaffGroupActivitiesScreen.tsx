import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListGroupActivitiesPeriod } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GroupActivityList } from './components/GroupActivityList';

const PERIODS = ['current', 'past'] as const;

export function StaffGroupActivitiesScreen() {
  const { t } = useTranslation(['groupActivities', 'common']);
  const [period, setPeriod] = useState<ListGroupActivitiesPeriod>('current');
  const options = PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }));
  return (
    <Screen
      layout="fill"
      eyebrow={t('common:staffConsole')}
      title={t('title')}
      toolbar={<SegmentedControl options={options} value={period} onChange={setPeriod} />}
      footer={
        <ActionBar>
          <Button
            label={t('editor.create')}
            icon={Plus}
            isFlexible
            onPress={() => router.push('/console/group-activity')}
          />
        </ActionBar>
      }
    >
      <GroupActivityList key={period} period={period} />
    </Screen>
  );
}
