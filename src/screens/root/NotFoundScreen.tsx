import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/lib/navigation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}
