import Search from 'lucide-react-native/icons/search';
import StarIcon from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedSection } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useStarSearch } from '../hooks/useStaffQuizzes';
import type { QuizValues } from './quizForm';

function StarSearch({ onSelect }: { onSelect: (star: UserSummary) => void }) {
  const { t } = useTranslation('quizzes');
  const [search, setSearch] = useState('');
  const query = useStarSearch(useDebouncedValue(search));
  return (
    <>
      <TextField
        label={t('editor.searchStars')}
        placeholder={t('editor.searchStars')}
        isLabelHidden
        isRounded
        icon={Search}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        maxLength={60}
      />
      <PagedSection
        query={query}
        gap={0}
        skeleton={{ heights: [56, 56, 56] }}
        empty={
          <AppText color="textSecondary" align="center">
            {t('editor.noStars')}
          </AppText>
        }
        renderItem={(star) => (
          <ListRow
            title={star.displayName}
            subtitle={star.occupation}
            leading={<Avatar user={star} />}
            onPress={() => onSelect(star)}
          />
        )}
      />
    </>
  );
}

export function FeaturedStarField({
  control,
  isDisabled,
}: {
  control: Control<QuizValues>;
  isDisabled: boolean;
}) {
  const { t } = useTranslation('quizzes');
  const { field } = useController({ control, name: 'featuredStar' });
  const [isOpen, setIsOpen] = useState(false);
  const star = field.value;
  if (isDisabled && !star) return null;

  function selectStar(nextStar: UserSummary) {
    field.onChange(nextStar);
    setIsOpen(false);
  }

  return (
    <Field label={t('editor.star')} hint={t('editor.starHint')}>
      <ListGroup>
        {star ? (
          <ListRow
            title={star.displayName}
            leading={<Avatar user={star} />}
            trailing={
              !isDisabled && (
                <IconButton
                  icon={X}
                  label={t('editor.removeStar')}
                  variant="plain"
                  onPress={() => field.onChange(null)}
                />
              )
            }
          />
        ) : (
          <ListRow
            icon={StarIcon}
            tone="warning"
            title={t('editor.chooseStar')}
            onPress={() => setIsOpen(true)}
          />
        )}
      </ListGroup>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('editor.chooseStar')}>
        <StarSearch onSelect={selectStar} />
      </Sheet>
    </Field>
  );
}
