import Ban from 'lucide-react-native/icons/ban';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/ui/Notice';
import { VStack } from '@/components/ui/Stack';

const RULES = [
  { name: 'conduct', icon: Heart },
  { name: 'recording', icon: CameraOff },
  { name: 'report', icon: Flag },
  { name: 'lateness', icon: Clock },
] as const;

export function ExcludedTopics({ topics }: { topics: string[] }) {
  const { t } = useTranslation('calls');
  if (topics.length === 0) return null;
  return (
    <IconText icon={Ban} tone="warning" text={t('rules.topics', { topics: topics.join(' · ') })} />
  );
}

export function CallRules({ excludedTopics }: { excludedTopics: string[] }) {
  const { t } = useTranslation('calls');
  return (
    <VStack gap={12}>
      <ExcludedTopics topics={excludedTopics} />
      {RULES.map(({ name, icon }) => (
        <IconText key={name} icon={icon} text={t(`rules.${name}`)} />
      ))}
    </VStack>
  );
}
