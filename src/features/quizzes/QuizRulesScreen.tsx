import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileCheck from 'lucide-react-native/icons/file-check';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { IconTile, ListGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { QuizSettingsRows } from './components/QuizSettingsRows';

const RULES = [
  { key: 'points', icon: Target },
  { key: 'lock', icon: Lock },
  { key: 'results', icon: FileCheck },
  { key: 'earlyStart', icon: Timer },
  { key: 'ranks', icon: Trophy },
  { key: 'periods', icon: CalendarDays },
  { key: 'streaks', icon: Flame },
  { key: 'groups', icon: Users },
  { key: 'eligibility', icon: ShieldCheck },
] as const;

export function QuizRulesScreen() {
  const { t } = useTranslation('quizzes');
  return (
    <Screen title={t('rules.title')} glow="warning" gap={20}>
      <VStack gap={8}>
        <AppText role="heading" variant="title1">
          {t('rules.heading')}
        </AppText>
        <AppText color="textSecondary">{t('rules.message')}</AppText>
      </VStack>
      {RULES.map(({ key, icon }) => (
        <HStack key={key} gap={14} align="flex-start">
          <IconTile icon={icon} tone="warning" />
          <VStack gap={2} isFlexible>
            <AppText role="heading" variant="bodyStrong">
              {t(`rules.${key}.title`)}
            </AppText>
            <AppText color="textSecondary">{t(`rules.${key}.body`)}</AppText>
          </VStack>
        </HStack>
      ))}
      <ListGroup>
        <QuizSettingsRows />
      </ListGroup>
    </Screen>
  );
}
