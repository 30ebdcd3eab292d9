import { keepPreviousData } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@/api/generated/api.schemas';
import { listStars } from '@/api/generated/stars';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Field } from '@/components/ui/Field';
import { IconTile, ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PagedSection } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { groupKeys } from '../hooks/useGroups';
import { GroupImage } from './GroupImage';

/** A group's id is its star's, so the star directory doubles as the search for groups. */
function StarSearch({ onSelect }: { onSelect: (star: UserSummary) => void }) {
  const { t } = useTranslation('groupActivities');
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = usePagedQuery(
    [...groupKeys.lists(), 'stars', search],
    (cursor) => listStars({ search: search || undefined, cursor, limit: 5 }),
    { placeholderData: keepPreviousData },
  );
  return (
    <>
      <TextField
        label={t('editor.search')}
        placeholder={t('editor.search')}
        isLabelHidden
        icon={Search}
        autoCorrect={false}
        maxLength={60}
        value={text}
        onChangeText={setText}
      />
      <PagedSection
        query={query}
        gap={8}
        skeleton={{ heights: [64, 64] }}
        empty={<Notice icon={SearchX} title={t('editor.noMatch')} />}
        renderItem={(star) => (
          <ListGroup>
            <ListRow
              leading={<GroupImage star={star} size={40} />}
              title={star.displayName}
              subtitle={star.occupation}
              onPress={() => onSelect(star)}
            />
          </ListGroup>
        )}
      />
    </>
  );
}

interface GroupPickerProps {
  label: string;
  error?: string;
  star: UserSummary | null;
  /** Absent when the group can no longer be changed. */
  onChange?: (star: UserSummary) => void;
}

export function GroupPicker({ label, error, star, onChange }: GroupPickerProps) {
  const { t } = useTranslation('groupActivities');
  const [isOpen, setIsOpen] = useState(false);

  function selectStar(selectedStar: UserSummary) {
    setIsOpen(false);
    onChange?.(selectedStar);
  }

  return (
    <Field error={error}>
      <ListGroup>
        <ListRow
          leading={star ? <GroupImage star={star} size={40} /> : <IconTile icon={Users} />}
          title={label}
          subtitle={
            star ? t('editor.groupOf', { name: star.displayName }) : t('editor.chooseGroup')
          }
          subtitleColor={star ? 'warning' : 'textTertiary'}
          onPress={onChange && (() => setIsOpen(true))}
        />
      </ListGroup>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <StarSearch onSelect={selectStar} />
      </Sheet>
    </Field>
  );
}
