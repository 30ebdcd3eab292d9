import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CaseDetail, CaseReport } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { getSanctionPath } from '../paths';
import { CaseCard } from './CaseCard';

const COLLAPSED_REPORT_COUNT = 3;

function ReportRow({ report }: { report: CaseReport }) {
  const { t } = useTranslation(['review', 'reports']);
  const { reporter, upheldCount, dismissedCount, note, editedText } = report;
  const decidedCount = upheldCount + dismissedCount;
  const accuracy =
    decidedCount === 0
      ? t('reports.noHistory')
      : t('reports.accuracy', { upheldCount, decidedCount });
  return (
    <Touchable style={styles.row} onPress={() => router.push(getSanctionPath(reporter.id))}>
      <Avatar user={reporter} size={28} />
      <VStack isFlexible>
        <AppText variant="captionStrong">{reporter.displayName}</AppText>
        <AppText
          variant="footnote"
          color="textTertiary"
        >{`${t(`reports:shortCategories.${report.category}`)} · ${accuracy}`}</AppText>
        {note !== '' && (
          <AppText variant="caption" color="textSecondary">
            {t('quote', { text: note })}
          </AppText>
        )}
        {editedText !== null && (
          <AppText variant="caption" color="warning">
            {t('reports.editedText', { text: editedText })}
          </AppText>
        )}
      </VStack>
      <ChevronRight size={16} color={colors.textTertiary} />
    </Touchable>
  );
}

export function ReportsCard({ detail: { reports, categoryCounts } }: { detail: CaseDetail }) {
  const { t } = useTranslation(['review', 'reports', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  if (reports.length === 0) return null;
  const totalCount = categoryCounts.reduce((sum, entry) => sum + entry.reportCount, 0);
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  return (
    <CaseCard title={t('reportCount', { count: totalCount })}>
      <HStack gap={14} wraps>
        {categoryCounts.map(({ category, reportCount }, index) => (
          <HStack key={category} gap={6}>
            <AppText variant="number" color={index === 0 ? 'danger' : 'warning'}>
              {reportCount}
            </AppText>
            <AppText variant="bodyStrong">{t(`reports:shortCategories.${category}`)}</AppText>
          </HStack>
        ))}
      </HStack>
      {shownReports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {shownReports.length < reports.length && (
        <TextLink label={t('common:showMore')} isUnderlined onPress={() => setIsExpanded(true)} />
      )}
    </CaseCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingTop: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
