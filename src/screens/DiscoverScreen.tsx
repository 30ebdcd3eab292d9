import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Field } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useFieldOptions } from '@/components/useFieldOptions';
import { CallsThisWeekSection } from '@/features/calls/sections';
import { UpcomingSessionsSection } from '@/features/events/sections';
import { StarCard } from '@/features/stars/components/StarCard';
import { useStars } from '@/features/stars/hooks/useStars';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

export function DiscoverScreen() {
  const { t } = useTranslation(['home', 'common']);
  const [searchText, setSearchText] = useState('');
  const [field, setField] = useState<Field>();
  const search = useDebouncedValue(searchText.trim());
  const fieldOptions = [{ value: undefined, label: t('common:all') }, ...useFieldOptions()];
  const isFiltered = search !== '' || field !== undefined;

  function clearFilters() {
    setSearchText('');
    setField(undefined);
  }

  const toolbar = (
    <>
      <TextField
        label={t('discover.search')}
        placeholder={t('discover.search')}
        isLabelHidden
        isRounded
        icon={Search}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        maxLength={60}
      />
      <ChipGroup options={fieldOptions} value={field} onChange={setField} />
    </>
  );
  const highlights = (
    <>
      <CallsThisWeekSection />
      <UpcomingSessionsSection />
      <Section title={t('discover.allStars')} />
    </>
  );

  return (
    <Screen isTab layout="fill" title={t('common:tabs.discover')} toolbar={toolbar}>
      <PagedList
        query={useStars({ search, field })}
        columnCount={2}
        skeleton={{ heights: [216, 216] }}
        header={isFiltered ? undefined : highlights}
        renderItem={(star) => <StarCard star={star} />}
        empty={{
          icon: SearchX,
          title: t('discover.emptyTitle'),
          message: t(isFiltered ? 'discover.emptyFiltered' : 'discover.emptyMessage'),
          action: isFiltered ? { label: t('discover.clear'), onPress: clearFilters } : undefined,
        }}
      />
    </Screen>
  );
}
