import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import type { CallBooking, CallNoteInput } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { getFirstName } from '@/lib/format';
import { useNoteAutosave } from '../hooks/useNoteAutosave';

export function CallNoteForm({ booking }: { booking: CallBooking }) {
  const { t } = useTranslation(['calls', 'common']);
  const { values, isSaved, error, changeValues, retrySave } = useNoteAutosave(booking);
  const isPronunciationRefused =
    error instanceof ApiError && error.details.field === 'namePronunciation';
  const errorField = isPronunciationRefused ? 'namePronunciation' : 'note';
  const getFieldProps = (field: keyof CallNoteInput) => ({
    value: values[field],
    onChangeText: (text: string) => changeValues({ [field]: text }),
    error: error && field === errorField ? getErrorMessage(error) : undefined,
  });

  function renderStatus() {
    if (error) return <TextLink label={t('common:retry')} color="danger" onPress={retrySave} />;
    const hasText = values.note !== '' || values.namePronunciation !== '';
    const savedText = hasText ? t('common:saved') : t('note.hint');
    return (
      <AppText
        role="status"
        variant="caption"
        color={isSaved && hasText ? 'success' : 'textSecondary'}
      >
        {isSaved ? savedText : t('note.unsaved')}
      </AppText>
    );
  }

  return (
    <VStack gap={12}>
      <HStack justify="space-between" wraps>
        <AppText role="heading" variant="title3">
          {t('note.title', { name: getFirstName(booking.star.displayName) })}
        </AppText>
        {renderStatus()}
      </HStack>
      <TextField
        label={t('note.pronunciation')}
        placeholder={t('note.pronunciationPlaceholder')}
        maxLength={60}
        autoCorrect={false}
        {...getFieldProps('namePronunciation')}
      />
      <TextField label={t('note.topic')} multiline maxLength={200} {...getFieldProps('note')} />
    </VStack>
  );
}
