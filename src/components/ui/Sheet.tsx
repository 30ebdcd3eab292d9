import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  eyebrow?: string;
  subtitle?: string;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.66}
    />
  );
}

function SheetContent({ title, eyebrow, subtitle, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.content, { paddingBottom: insets.bottom + 12 }]}
    >
      {title !== undefined && (
        <HStack>
          <VStack gap={2} isFlexible>
            {eyebrow !== undefined && (
              <AppText variant="label" color="warning">
                {eyebrow}
              </AppText>
            )}
            <AppText role="heading" variant="title2">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </VStack>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </HStack>
      )}
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

function SheetModal({ isOpen, onDismissed, ...props }: SheetProps & { onDismissed: () => void }) {
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  // The owner often clears the sheet's data when it closes; the last content stays while it slides out.
  const [lastOpenProps, setLastOpenProps] = useState(props);
  if (isOpen && lastOpenProps.children !== props.children) setLastOpenProps(props);

  const handleBackPress = useEffectEvent(() => {
    props.onClose();
    return true;
  });
  useEffect(() => {
    if (!isOpen) return modal.current?.dismiss();
    Keyboard.dismiss();
    modal.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 8}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={onDismissed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent {...(isOpen ? props : lastOpenProps)} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Its children are mounted only while it is shown. */
export function Sheet(props: SheetProps) {
  // Each opening gets its own modal, so that reopening does not race the previous dismissal.
  const [presentation, setPresentation] = useState({ key: 0, wasOpen: false, isMounted: false });
  if (props.isOpen !== presentation.wasOpen) {
    setPresentation(
      props.isOpen
        ? { key: presentation.key + 1, wasOpen: true, isMounted: true }
        : { ...presentation, wasOpen: false },
    );
  }
  const latest = useRef({ key: 0, props });
  useEffect(() => {
    latest.current = { key: presentation.key, props };
  });

  function handleDismissed() {
    if (latest.current.key !== presentation.key) return;
    setPresentation((current) => ({ ...current, isMounted: false }));
    if (latest.current.props.isOpen) latest.current.props.onClose();
  }

  return presentation.isMounted ? (
    <SheetModal key={presentation.key} {...props} onDismissed={handleDismissed} />
  ) : null;
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
  },
  handle: { width: 36, height: 4, backgroundColor: colors.borderStrong },
  content: { gap: 14, paddingHorizontal: sizes.gutter },
});
