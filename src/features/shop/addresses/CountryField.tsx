import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Country } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Field, fieldStyles } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useCountries } from './useAddresses';

const MAX_MATCH_COUNT = 5;

const toSearchText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

/** A code or the start of a name ranks above a match inside a name. */
function findCountries(countries: Country[], search: string): Country[] {
  const text = toSearchText(search);
  const matches = [
    ...countries.filter(({ code }) => code.toLowerCase() === text),
    ...countries.filter(({ name }) => toSearchText(name).startsWith(text)),
    ...countries.filter(({ name }) => toSearchText(name).includes(text)),
  ];
  return [...new Set(matches)].slice(0, MAX_MATCH_COUNT);
}

interface CountryFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

function CountrySearch({ value, onChange }: CountryFieldProps) {
  const { t } = useTranslation('addresses');
  const [search, setSearch] = useState('');
  const query = useCountries();
  const matches = findCountries(query.data ?? [], search);
  return (
    <VStack gap={8} style={styles.search}>
      <TextField
        label={t('countrySearch')}
        placeholder={t('countrySearch')}
        isLabelHidden
        icon={Search}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
        hint={query.data && matches.length === 0 ? t('noCountry') : undefined}
      />
      <QueryView query={query} skeleton={{ heights: [56, 56] }}>
        {() =>
          matches.map(({ code, name }) => (
            <OptionRow
              key={code}
              label={name}
              isSelected={code === value}
              onPress={() => onChange(code)}
            />
          ))
        }
      </QueryView>
    </VStack>
  );
}

export function CountryField({ value, error, onChange }: CountryFieldProps) {
  const { t } = useTranslation(['addresses', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const name = useCountries().data?.find(({ code }) => code === value)?.name ?? value;

  function selectCountry(code: string) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <Field label={t('fields.country')} error={error}>
      <Touchable
        aria-label={`${t('fields.country')}: ${name}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, !!error && fieldStyles.invalid]}
      >
        <AppText isFlexible>{name || t('common:choose')}</AppText>
        <ChevronDown size={18} color={colors.textTertiary} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('fields.country')}>
        <CountrySearch value={value} onChange={selectCountry} />
      </Sheet>
    </Field>
  );
}

// The sheet keeps its height while the matches change.
const styles = StyleSheet.create({ search: { minHeight: 372 } });
