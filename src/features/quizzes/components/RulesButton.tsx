import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function RulesButton() {
  const { t } = useTranslation('quizzes');
  return (
    <IconButton
      icon={Info}
      label={t('rules.title')}
      onPress={() => router.push('/quizzes/rules')}
    />
  );
}
