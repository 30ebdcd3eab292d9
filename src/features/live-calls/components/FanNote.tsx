import { useTranslation } from 'react-i18next';
import type { LiveCall } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { VStack } from '@/components/ui/Stack';
import { getFirstName } from '@/lib/format';

export const hasFanNote = ({ side, note, namePronunciation }: LiveCall) =>
  side === 'star' && (note !== '' || namePronunciation !== '');

export function FanNote({ call, lineCount }: { call: LiveCall; lineCount?: number }) {
  const { t } = useTranslation('liveCalls');
  return (
    <VStack gap={2}>
      <AppText variant="label" color="warning" numberOfLines={1}>
        {t('note.label', { name: getFirstName(call.partner.displayName) })}
      </AppText>
      {call.namePronunciation !== '' && (
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
          {call.namePronunciation}
        </AppText>
      )}
      {call.note !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
          {call.note}
        </AppText>
      )}
    </VStack>
  );
}
