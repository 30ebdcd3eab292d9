import { LinearGradient } from 'expo-linear-gradient';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PendingUpload } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { SelectionMark } from '@/components/ui/OptionRow';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, withAlpha } from '@/constants/theme';

interface UploadTileProps {
  upload: PendingUpload;
  isSelected: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

/** A flagged upload loads only its blurred image, and cannot be selected for a bulk decision. */
export function UploadTile({ upload, isSelected, onOpen, onToggle }: UploadTileProps) {
  const { t } = useTranslation('oversight');
  const { asset, isFlagged, owner } = upload;
  const purpose = t(`uploads.purposes.${upload.purpose}`);
  const description = t('uploads.description', { purpose, name: owner.displayName });
  return (
    <View testID={`upload-${upload.id}`}>
      <Touchable
        aria-label={isFlagged ? `${description}, ${t('uploads.flagged')}` : description}
        onPress={onOpen}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <RemoteImage
          url={isFlagged ? asset.blurredUrl : asset.smallUrl}
          style={StyleSheet.absoluteFill}
        />
        {isFlagged && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
        <View style={styles.center}>
          {isFlagged && <EyeOff size={sizes.icon} color={colors.textPrimary} />}
          {isFlagged && <StatusPill label={t('uploads.flagged')} tone="danger" />}
          {!isFlagged && asset.kind === 'video' && (
            <Play size={24} color={colors.textPrimary} fill={colors.textPrimary} />
          )}
        </View>
        <LinearGradient
          colors={[
            withAlpha(colors.black, 0),
            withAlpha(colors.black, 0.8),
            withAlpha(colors.black, 0.92),
          ]}
          style={styles.caption}
        >
          <AppText
            variant="captionStrong"
            color={upload.purpose === 'greeting' ? 'warning' : 'textPrimary'}
            numberOfLines={1}
          >
            {purpose}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {owner.displayName}
          </AppText>
        </LinearGradient>
      </Touchable>
      {!isFlagged && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('uploads.select', { description })}
          onPress={onToggle}
          style={styles.checkbox}
        >
          <View style={styles.markBackground}>
            <SelectionMark isSelected={isSelected} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.card,
  },
  scrim: { backgroundColor: colors.backdrop },
  selected: { borderColor: colors.accent },
  center: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 28,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  caption: { padding: 8, paddingTop: 20 },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  markBackground: { borderRadius: radii.pill, backgroundColor: colors.overlay },
});
