import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { AuditionSummary } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { AuditionList } from './components/AuditionList';

const getStaffPath = ({ id, status }: AuditionSummary) =>
  status === 'completed' ? `/auditions/${id}` : `/console/auditions/${id}`;

export function StaffAuditionsScreen() {
  const { t } = useTranslation(['auditions', 'common']);
  return (
    <Screen
      layout="fill"
      eyebrow={t('common:staffConsole')}
      title={t('title')}
      footer={
        <ActionBar>
          <Button
            label={t('editor.create')}
            icon={Plus}
            isFlexible
            onPress={() => router.push('/console/audition')}
          />
        </ActionBar>
      }
    >
      <AuditionList scopes={['current', 'completed']} getPath={getStaffPath} />
    </Screen>
  );
}
