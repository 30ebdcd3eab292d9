import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { fonts } from '@/constants/theme';
import { formatMoney } from '@/lib/format';

interface PriceBreakdownProps {
  rows: { label: string; amountCents: number }[];
}

const formatAmount = (amountCents: number) => formatMoney(amountCents, { showsCents: true });

export function PriceBreakdown({ rows }: PriceBreakdownProps) {
  const { t } = useTranslation('shop');
  return (
    <VStack gap={8}>
      {rows.map(({ label, amountCents }) => (
        <HStack key={label}>
          <AppText color="textSecondary" isFlexible>
            {label}
          </AppText>
          <AppText style={styles.amount}>{formatAmount(amountCents)}</AppText>
        </HStack>
      ))}
      <Divider />
      <HStack>
        <AppText variant="title2" isFlexible>
          {t('total')}
        </AppText>
        <AppText variant="numberMedium">
          {formatAmount(rows.reduce((sum, row) => sum + row.amountCents, 0))}
        </AppText>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ amount: { fontFamily: fonts.mono } });
