import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CaseDetail, CaseMessage } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, tones, withAlpha } from '@/constants/theme';
import { formatDateTime } from '@/lib/format';
import { useCaseLabels } from '../hooks/useCaseLabels';
import { CaseCard } from './CaseCard';

function NeighborMessage({ message }: { message: CaseMessage }) {
  return (
    <HStack align="flex-start" gap={10} style={styles.neighbor}>
      <Avatar user={message.author} size={28} />
      <VStack isFlexible>
        <AppText
          variant="footnote"
          color="textTertiary"
        >{`${message.author.displayName} · ${formatDateTime(message.createdAt)}`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message.text}
        </AppText>
      </VStack>
    </HStack>
  );
}

/** The reported text among the messages that came before and after it. */
export function CaseContent({ detail }: { detail: CaseDetail }) {
  const { t } = useTranslation('review');
  const { subtitle } = useCaseLabels(detail);
  const { text, currentText, surroundingMessages, author } = detail;
  const renderNeighbors = (isEarlier: boolean) =>
    surroundingMessages
      .filter((message) => message.isEarlier === isEarlier)
      .map((message) => <NeighborMessage key={message.id} message={message} />);
  return (
    <CaseCard title={subtitle}>
      {renderNeighbors(true)}
      <HStack align="flex-start" gap={10} style={styles.item}>
        <Avatar user={author.user} size={28} />
        <VStack isFlexible>
          <AppText variant="footnote" color="textSecondary">
            {author.user.displayName}
          </AppText>
          <AppText color={text === '' ? 'textTertiary' : 'textPrimary'}>
            {text === '' ? t('content.noText') : text}
          </AppText>
        </VStack>
      </HStack>
      {currentText !== null && (
        <AppText variant="caption" color="warning">
          {t('content.edited', { text: currentText })}
        </AppText>
      )}
      {renderNeighbors(false)}
    </CaseCard>
  );
}

const styles = StyleSheet.create({
  neighbor: { paddingHorizontal: 11 },
  item: {
    padding: 10,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: withAlpha(colors.danger, 0.3),
    backgroundColor: tones.danger.tint,
  },
});
