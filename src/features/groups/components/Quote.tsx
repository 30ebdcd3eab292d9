import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupMessage } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

interface QuoteProps {
  /** Null for a message that the viewer may not see. */
  quote: GroupMessage['quote'];
  /** Inside an own message, whose bubble is cream. */
  isOnLight?: boolean;
}

export function Quote({ quote, isOnLight = false }: QuoteProps) {
  const { t } = useTranslation('fanGroups');
  return (
    <View style={[styles.quote, isOnLight && styles.onLight]}>
      {quote && (
        <AppText
          variant="captionStrong"
          color={isOnLight ? 'onAccent' : 'warning'}
          numberOfLines={1}
        >
          {quote.sender.displayName}
        </AppText>
      )}
      <AppText variant="caption" color={isOnLight ? 'onAccent' : 'textSecondary'} numberOfLines={2}>
        {quote?.text ?? t('chat.quoteUnavailable')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.warning },
  onLight: { borderLeftColor: colors.accent, opacity: 0.75 },
});
