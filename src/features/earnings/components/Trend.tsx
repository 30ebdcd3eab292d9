import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import type { EarningsPeriod, EarningsSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';

/** Renders nothing when the previous period gives nothing to compare with. */
export function Trend({ summary, period }: { summary: EarningsSummary; period: EarningsPeriod }) {
  const { t } = useTranslation('earnings');
  if (summary.previousNetCents === 0) return null;
  const percent = Math.round((summary.netCents / summary.previousNetCents - 1) * 100);
  const isUp = percent >= 0;
  const Icon = isUp ? TrendingUp : TrendingDown;
  const color = isUp ? 'success' : 'textTertiary';
  return (
    <HStack gap={6}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="caption" color={color}>
        {t(`periods.${period}.${isUp ? 'up' : 'down'}`, { percent: Math.abs(percent) })}
      </AppText>
    </HStack>
  );
}
