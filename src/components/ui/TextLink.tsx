import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isUnderlined?: boolean;
}

/** A line of text with a full-size touch target that does not add to the layout's height. */
export function TextLink({ label, onPress, color = 'textSecondary', isUnderlined }: TextLinkProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <AppText variant="caption" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -12,
    justifyContent: 'center',
    alignItems: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
