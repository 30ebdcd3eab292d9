import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';

export interface ScreenHeaderProps {
  title?: string;
  /** A serif title at the left, in place of the centered one. */
  isTitleLarge?: boolean;
  /** A mono line above a large title. */
  eyebrow?: string;
  /** Replaces the title. */
  headerContent?: ReactNode;
  headerRight?: ReactNode;
  backButton?: 'back' | 'close' | 'none';
  onBack?: () => void;
}

function HeaderTitle({ title, isTitleLarge, eyebrow }: ScreenHeaderProps) {
  if (title === undefined) return null;
  if (!isTitleLarge && eyebrow === undefined) {
    return (
      <AppText
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
    );
  }
  return (
    <>
      {eyebrow !== undefined && (
        <AppText variant="label" color="warning" numberOfLines={1}>
          {eyebrow}
        </AppText>
      )}
      <AppText
        role="heading"
        variant={eyebrow === undefined ? 'title1' : 'title2'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
    </>
  );
}

export function ScreenHeader({
  headerContent,
  headerRight,
  backButton = 'back',
  onBack = navigateBack,
  isOverImage,
  ...titleProps
}: ScreenHeaderProps & { isOverImage?: boolean }) {
  const { t } = useTranslation();
  return (
    <HStack gap={12} style={styles.header}>
      {backButton !== 'none' && (
        <IconButton
          icon={backButton === 'close' ? X : ChevronLeft}
          label={t(backButton)}
          variant={isOverImage ? 'overlay' : 'filled'}
          onPress={onBack}
        />
      )}
      <VStack isFlexible>{headerContent ?? <HeaderTitle {...titleProps} />}</VStack>
      <HStack justify="flex-end" style={backButton !== 'none' && styles.balancedSide}>
        {headerRight}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: sizes.gutter, paddingBottom: 4 },
  balancedSide: { minWidth: sizes.touchTarget },
});
