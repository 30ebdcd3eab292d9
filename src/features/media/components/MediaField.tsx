import Film from 'lucide-react-native/icons/film';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '@/api/errorMessage';
import { AppText } from '@/components/ui/AppText';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Grid } from '@/components/ui/PagedList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { useMediaPicker } from '../hooks/useMediaPicker';
import type { MediaUploads, Upload } from '../hooks/useMediaUploads';

function UploadTile({ item, uploads }: { item: Upload; uploads: MediaUploads }) {
  const { t } = useTranslation('media');
  const hasFailed = item.error !== undefined;
  const isUploading = item.mediaId === undefined && !hasFailed;
  return (
    <View style={[styles.tile, hasFailed && styles.failedTile]}>
      {item.previewUrl === null ? (
        <Film size={28} color={colors.textTertiary} />
      ) : (
        <RemoteImage url={item.previewUrl} style={StyleSheet.absoluteFill} />
      )}
      {isUploading && (
        <View style={styles.progress}>
          <ProgressBar label={t('uploading')} progress={item.progress} />
        </View>
      )}
      {hasFailed && (
        <View style={styles.retry}>
          <IconButton
            icon={RotateCw}
            label={t('retryUpload')}
            variant="danger"
            onPress={() => uploads.retryItem(item)}
          />
        </View>
      )}
      <Touchable
        aria-label={t(isUploading ? 'cancelUpload' : 'removeFile')}
        onPress={() => uploads.removeItem(item.key)}
        style={styles.remove}
      >
        <View style={styles.removeMark}>
          <X size={14} color={colors.textPrimary} />
        </View>
      </Touchable>
    </View>
  );
}

/** Tiles for the files of `useMediaUploads`, with progress, cancel, retry and the refusal's reason. */
export function MediaField({
  uploads,
  error,
  ...fieldProps
}: FieldProps & { uploads: MediaUploads }) {
  const { t } = useTranslation('media');
  const openPicker = useMediaPicker(uploads);
  const failedItem = uploads.items.find((item) => item.error !== undefined);
  const addLabel = t(
    uploads.kinds.length > 1 ? 'addMedia' : uploads.kinds[0] === 'video' ? 'addVideo' : 'addPhoto',
  );
  const addTile = (
    <Touchable key="add" onPress={openPicker} style={[styles.tile, styles.addTile]}>
      <ImagePlus size={24} color={colors.accent} />
      <AppText variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {addLabel}
      </AppText>
    </Touchable>
  );
  const tiles = uploads.items.map((item) => (
    <UploadTile key={item.key} item={item} uploads={uploads} />
  ));

  return (
    <Field {...fieldProps} error={failedItem ? getErrorMessage(failedItem.error) : error}>
      <Grid columnCount={3} gap={8}>
        {tiles.length < uploads.maxCount ? [...tiles, addTile] : tiles}
      </Grid>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.input,
  },
  failedTile: { borderWidth: 1.5, borderColor: colors.danger },
  addTile: {
    gap: 6,
    padding: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  progress: {
    ...StyleSheet.absoluteFill,
    padding: 12,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  retry: { position: 'absolute', left: 6, bottom: 6 },
  remove: { position: 'absolute', top: 0, right: 0, padding: 10 },
  removeMark: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.overlay },
});
