import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { HStack } from '@/components/ui/Stack';
import { sizes } from '@/constants/theme';
import { usePeriodRange, type PeriodParams } from '../hooks/useLeaderboard';
import { formatPeriodName } from '../quizRules';

interface PeriodPagerProps {
  params: PeriodParams;
  /** `undefined` selects the present period. */
  onChange: (at: string | undefined) => void;
}

export function PeriodPager({ params, onChange }: PeriodPagerProps) {
  const { t } = useTranslation('quizzes');
  const { data: range } = usePeriodRange(params);
  const { data: presentRange } = usePeriodRange({ period: params.period });
  if (params.period === undefined || params.period === 'all_time') return null;
  const { startAt = null, previousAt = null, nextAt = null } = range ?? {};
  const selectTime = (at: string | null) =>
    onChange(at === null || at >= (presentRange?.startAt ?? '') ? undefined : at);
  return (
    <HStack style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('periods.previous')}
        variant="plain"
        isDisabled={previousAt === null}
        onPress={() => selectTime(previousAt)}
      />
      <AppText variant="bodyStrong" align="center" isFlexible>
        {startAt && formatPeriodName(t, params.period, startAt)}
      </AppText>
      {nextAt === null ? (
        <View style={styles.spacer} />
      ) : (
        <IconButton
          icon={ChevronRight}
          label={t('periods.next')}
          variant="plain"
          onPress={() => selectTime(nextAt)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  pager: { marginVertical: -8, paddingTop: 4 },
  spacer: { width: sizes.touchTarget },
});
