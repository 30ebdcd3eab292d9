import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StarBalance } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { formatExactMoney } from './amounts';
import { useStarBalances } from './hooks/useEarnings';

function BalanceRow({ balance: { star, balanceCents, paidOutCents } }: { balance: StarBalance }) {
  const { t } = useTranslation('earnings');
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={star} />}
        title={star.displayName}
        subtitle={
          paidOutCents > 0
            ? t('payouts.paidOutLine', { amountCents: paidOutCents })
            : t('payouts.empty')
        }
        trailing={
          <AppText variant="number" color={balanceCents > 0 ? 'warning' : 'textTertiary'}>
            {formatExactMoney(balanceCents)}
          </AppText>
        }
        onPress={() => router.push(`/console/payouts/${star.id}`)}
      />
    </ListGroup>
  );
}

export function StarBalancesScreen() {
  const { t } = useTranslation(['earnings', 'common']);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen
      layout="fill"
      eyebrow={t('common:staffConsole')}
      title={t('payouts.title')}
      toolbar={
        <TextField
          label={t('payouts.search')}
          placeholder={t('payouts.search')}
          isLabelHidden
          isRounded
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          maxLength={60}
        />
      }
    >
      <PagedList
        query={useStarBalances(search)}
        gap={8}
        skeleton={{ heights: [64, 64, 64] }}
        renderItem={(balance) => <BalanceRow balance={balance} />}
        empty={{
          icon: Landmark,
          title: t('payouts.noStars'),
          message: t('payouts.noStarsMessage'),
        }}
      />
    </Screen>
  );
}
