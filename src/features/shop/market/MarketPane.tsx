import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarketSort, type ListMarketItemsParams } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useFieldOptions } from '@/components/useFieldOptions';
import { colors, sizes } from '@/constants/theme';
import { MarketItemCard } from './MarketItemCard';
import { useMarketItems } from './useMarket';

interface MarketFilter extends Pick<ListMarketItemsParams, 'field'> {
  sort: MarketSort;
}

function FilterControl({
  filter,
  onChange,
}: {
  filter: MarketFilter;
  onChange: (filter: MarketFilter) => void;
}) {
  const { t } = useTranslation(['marketplace', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const fieldOptions = [{ value: undefined, label: t('common:all') }, ...useFieldOptions()];
  const sortLabel = t(`sort.${filter.sort}`);
  const label = filter.field ? `${t(`common:fields.${filter.field}`)} · ${sortLabel}` : sortLabel;
  return (
    <>
      <Touchable
        aria-label={`${t('filter.title')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.control}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <ChevronDown size={14} color={colors.textSecondary} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('filter.title')}>
        <Section title={t('filter.field')} isMinor>
          <ChipGroup
            wraps
            options={fieldOptions}
            value={filter.field}
            onChange={(field) => onChange({ ...filter, field })}
          />
        </Section>
        <Section title={t('filter.sort')} isMinor>
          {Object.values(MarketSort).map((sort) => (
            <OptionRow
              key={sort}
              label={t(`sort.${sort}`)}
              isSelected={sort === filter.sort}
              onPress={() => onChange({ ...filter, sort })}
            />
          ))}
        </Section>
        <Button label={t('filter.show')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function MarketPane() {
  const { t } = useTranslation(['marketplace', 'shop']);
  const [filter, setFilter] = useState<MarketFilter>({ sort: 'newest' });
  const emptyAction = filter.field
    ? { label: t('filter.clear'), onPress: () => setFilter({ sort: filter.sort }) }
    : { label: t('shop:seeAuctions'), onPress: () => router.setParams({ pane: 'auction' }) };
  return (
    <PagedList
      query={useMarketItems(filter)}
      columnCount={2}
      skeleton={{ heights: [236, 236] }}
      header={
        <HStack justify="space-between" style={styles.header}>
          <AppText role="heading" variant="title3">
            {t('heading')}
          </AppText>
          <FilterControl filter={filter} onChange={setFilter} />
        </HStack>
      }
      renderItem={(item) => <MarketItemCard item={item} />}
      empty={{
        icon: ShoppingBag,
        title: t('emptyTitle'),
        message: t('emptyMessage'),
        action: emptyAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -12 },
  control: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
