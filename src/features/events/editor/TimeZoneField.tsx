import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Field, fieldStyles } from '@/components/ui/Field';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useTimeZones } from '../hooks/useEvents';

const MAX_MATCH_COUNT = 5;

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** "America/New_York" reads "New York, America". */
const formatTimeZone = (timeZone: string) =>
  timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');

const toSearchText = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

function TimeZoneSearch({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation('events');
  const [search, setSearch] = useState('');

  function renderMatches(timeZones: string[]) {
    const matches = timeZones.filter((name) =>
      toSearchText(formatTimeZone(name)).includes(toSearchText(search)),
    );
    if (matches.length === 0)
      return <AppText color="textSecondary">{t('editor.noTimeZone')}</AppText>;
    return (search === '' ? [value] : matches.slice(0, MAX_MATCH_COUNT)).map((name) => (
      <OptionRow
        key={name}
        label={formatTimeZone(name)}
        isSelected={name === value}
        onPress={() => onChange(name)}
      />
    ));
  }

  return (
    <>
      <TextField
        label={t('editor.timeZoneSearch')}
        icon={Search}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
      <QueryView query={useTimeZones()} skeleton={{ heights: [56] }}>
        {renderMatches}
      </QueryView>
    </>
  );
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation('events');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('editor.timeZone');
  function selectTimeZone(timeZone: string) {
    setIsOpen(false);
    onChange(timeZone);
  }
  return (
    <Field label={label} hint={t('editor.timeZoneHint')}>
      <Touchable
        aria-label={`${label}: ${formatTimeZone(value)}`}
        style={fieldStyles.box}
        onPress={() => setIsOpen(true)}
      >
        <AppText isFlexible>{formatTimeZone(value)}</AppText>
        <ChevronDown size={18} color={colors.textTertiary} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <TimeZoneSearch value={value} onChange={selectTimeZone} />
      </Sheet>
    </Field>
  );
}
