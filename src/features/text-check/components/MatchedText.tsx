import { StyleSheet, Text, View } from 'react-native';
import type { TextSpan } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { colors, radii, tones, type Tone } from '@/constants/theme';

/** How much text before the first match is shown. */
const LEADING_CONTEXT_LENGTH = 60;

interface MatchedTextProps {
  text: string;
  /** In ascending order. */
  spans: TextSpan[];
  tone: Tone;
}

/** The author's text, with the words that a rule matched underlined. */
export function MatchedText({ text, spans, tone }: MatchedTextProps) {
  const excerptStart = text.lastIndexOf(' ', (spans[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH) + 1;
  const matchStyle = [
    styles.match,
    { color: tones[tone].color, backgroundColor: tones[tone].tint },
  ];
  return (
    <View style={styles.box}>
      <AppText numberOfLines={5}>
        {excerptStart > 0 && '…'}
        {spans.map(({ start, end }, index) => (
          <Text key={start}>
            {text.slice(spans[index - 1]?.end ?? excerptStart, start)}
            <Text style={matchStyle}>{text.slice(start, end)}</Text>
          </Text>
        ))}
        {text.slice(spans.at(-1)?.end ?? 0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: radii.large,
    backgroundColor: colors.input,
  },
  match: { textDecorationLine: 'underline' },
});
