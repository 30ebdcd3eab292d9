import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QaThread } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { HStack, VStack } from '@/components/ui/Stack';

export function CounterCard({ thread, action }: { thread: QaThread; action: ReactNode }) {
  const { t } = useTranslation('qa');
  const { remaining, total } = thread;
  return (
    <Card tone="accent" style={styles.card}>
      <HStack gap={12}>
        <ProgressRing size={52} progress={total > 0 ? remaining / total : 0}>
          <AppText testID="question-counter" variant="numberMedium" maxFontSizeMultiplier={1.2}>
            {remaining}
          </AppText>
        </ProgressRing>
        <VStack role="status" isFlexible>
          <AppText variant="title3" maxFontSizeMultiplier={1.3}>
            {remaining === 0 ? t('counter.none') : t('counter.left', { count: remaining })}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('counter.hint')}
          </AppText>
        </VStack>
        {action}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 12 } });
