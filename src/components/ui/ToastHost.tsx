import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, sizes } from '@/constants/theme';
import type { ToastContent } from '@/lib/toast';
import { AppText } from './AppText';
import { HStack } from './Stack';
import { TextLink } from './TextLink';

function ToastView({ message, tone = 'success', action }: ToastContent) {
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  function handleAction() {
    Toast.hide();
    action?.onPress();
  }
  return (
    <HStack role="status" gap={12} style={styles.toast}>
      <Icon size={sizes.icon} color={colors[tone]} />
      <AppText isFlexible>{message}</AppText>
      {action && <TextLink label={action.label} color="accent" onPress={handleAction} />}
    </HStack>
  );
}

const TOAST_CONFIG = {
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastView {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + sizes.tabBar + 20}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    alignSelf: 'stretch',
    marginHorizontal: sizes.gutter,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.chip,
  },
});
