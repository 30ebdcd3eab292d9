import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileCheck from 'lucide-react-native/icons/file-check';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { showError } from '@/api/errorMessage';
import type { Quiz, QuizDetail, QuizResult } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';
import { formatDateTime } from '@/lib/format';
import { getOptionLabel } from '../quizRules';

export function ResolutionCriteriaRow({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quizzes');
  return <ListRow icon={Scale} title={t('criteria')} subtitle={quiz.resolutionCriteria} />;
}

export function ResultSourceRow({ quiz, result }: { quiz: Quiz; result: QuizResult }) {
  const { t } = useTranslation('quizzes');
  const { sourceUrl } = result;
  return (
    <ListRow
      icon={FileCheck}
      title={t('row.result', {
        option: result.summary ?? getOptionLabel(quiz, result.correctIndex),
      })}
      subtitle={t('result.source', { source: result.sourceName })}
      trailing={
        sourceUrl === null ? undefined : <ArrowUpRight size={18} color={colors.textSecondary} />
      }
      onPress={
        sourceUrl === null ? undefined : () => void Linking.openURL(sourceUrl).catch(showError)
      }
    />
  );
}

export function QuizHistory({ quiz }: { quiz: QuizDetail }) {
  const { t } = useTranslation('quizzes');
  if (quiz.history.length === 0) return null;
  return (
    <Section title={t('history.title')} isMinor>
      {quiz.history.map((entry) => (
        <VStack key={entry.id} gap={2} style={styles.entry}>
          <AppText variant="captionStrong">
            {t(`history.${entry.kind}`, {
              time: entry.closesAt,
              option: getOptionLabel(quiz, entry.correctIndex),
              previousOption:
                entry.previousIndex === null
                  ? t('status.void')
                  : getOptionLabel(quiz, entry.previousIndex),
            })}
          </AppText>
          {entry.reason !== null && (
            <AppText variant="caption" color="textSecondary">
              {entry.reason}
            </AppText>
          )}
          <AppText variant="footnote" color="textTertiary">
            {[formatDateTime(entry.createdAt), entry.sourceName].filter(Boolean).join(' · ')}
          </AppText>
        </VStack>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: 12, borderLeftWidth: 2, borderColor: colors.borderStrong },
});
