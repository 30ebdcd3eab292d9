import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HorizontalScroll } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { useCallHosts } from '../hooks/useCalls';
import { CallHostCard } from './CallHostCard';

const MAX_HOST_COUNT = 8;

export function CallsThisWeekSection() {
  const { t } = useTranslation(['calls', 'common']);
  const hosts = useCallHosts().data ?? [];
  if (hosts.length === 0) return null;
  return (
    <Section
      title={t('hosts.title')}
      action={{ label: t('common:seeAll'), onPress: () => router.push('/calls/hosts') }}
    >
      <HorizontalScroll gap={12}>
        {hosts.slice(0, MAX_HOST_COUNT).map((host) => (
          <CallHostCard key={host.id} host={host} style={styles.card} />
        ))}
      </HorizontalScroll>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { width: 168 } });
