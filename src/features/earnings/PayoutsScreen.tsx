import { useLocalSearchParams } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout, StarBalance } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { formatDate } from '@/lib/format';
import { formatExactMoney } from './amounts';
import { AmountColumns } from './components/AmountColumns';
import { PayoutForm } from './components/PayoutForm';
import { useBalance, usePayouts } from './hooks/useEarnings';

function BalanceCard({ balance }: { balance: StarBalance }) {
  const { t } = useTranslation('earnings');
  return (
    <Card tone="warning">
      <VStack>
        <AppText variant="label" color="warning">
          {t('payouts.balance')}
        </AppText>
        <AppText variant="numberLarge">{formatExactMoney(balance.balanceCents)}</AppText>
        {balance.balanceCents < 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('payouts.negativeBalance')}
          </AppText>
        )}
      </VStack>
      <Divider />
      <AmountColumns
        amounts={[
          { label: t('payouts.earned'), value: formatExactMoney(balance.earnedCents) },
          { label: t('payouts.paidOut'), value: formatExactMoney(balance.paidOutCents) },
        ]}
      />
    </Card>
  );
}

function renderPayout({ createdAt, reference, amountCents }: Payout) {
  return (
    <ListGroup>
      <ListRow
        icon={Landmark}
        title={formatDate(createdAt)}
        subtitle={reference}
        trailing={<AppText variant="number">{formatExactMoney(amountCents)}</AppText>}
      />
    </ListGroup>
  );
}

function RecordPayoutBar({ balance }: { balance: StarBalance }) {
  const { t } = useTranslation('earnings');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <ActionBar>
      <Button
        label={t('payouts.record')}
        isFlexible
        isDisabled={balance.balanceCents <= 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        eyebrow={balance.star.displayName}
        title={t('payouts.record')}
        subtitle={t('payouts.recordHint')}
      >
        <PayoutForm balance={balance} onRecorded={closeSheet} />
      </Sheet>
    </ActionBar>
  );
}

/** A star's own payouts, or for staff those of the route's `starId`. */
export function PayoutsScreen() {
  const { t } = useTranslation(['earnings', 'common']);
  const { starId } = useLocalSearchParams<{ starId?: string }>();
  const payouts = usePayouts(starId);
  return (
    <QueryScreen
      query={useBalance(starId)}
      title={t('payouts.title')}
      skeleton={{ heights: [150, 64, 64] }}
    >
      {(balance) => (
        <Screen
          layout="fill"
          eyebrow={starId ? balance.star.displayName : t('common:studio')}
          title={t('payouts.title')}
          footer={starId ? <RecordPayoutBar balance={balance} /> : undefined}
        >
          <PagedList
            query={payouts}
            header={<BalanceCard balance={balance} />}
            gap={8}
            skeleton={{ heights: [64, 64] }}
            renderItem={renderPayout}
            empty={{
              icon: Landmark,
              title: t('payouts.empty'),
              message: t('payouts.emptyMessage'),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
