import Eye from 'lucide-react-native/icons/eye';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextRule, type PendingUpload } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { radii } from '@/constants/theme';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';
import { formatPercent } from '../formatMetrics';
import { MetricBar } from './MetricBar';

function UploadPreview({ upload: { asset, isFlagged } }: { upload: PendingUpload }) {
  const { t } = useTranslation('oversight');
  const [isRevealed, setIsRevealed] = useState(!isFlagged);
  if (isRevealed && asset.kind === 'video')
    return <VideoPlayer url={asset.url} posterUrl={asset.mediumUrl} aspectRatio={1} />;
  return (
    <View style={styles.frame}>
      <RemoteImage
        url={isRevealed ? asset.url : asset.blurredUrl}
        contentFit={isRevealed ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
      {!isRevealed && (
        <Button
          label={t('uploads.reveal')}
          icon={Eye}
          variant="secondary"
          isCompact
          onPress={() => setIsRevealed(true)}
        />
      )}
    </View>
  );
}

/** The whole file and what the automated check found in it. */
export function UploadDetails({ upload }: { upload: PendingUpload }) {
  const { t } = useTranslation(['oversight', 'textCheck']);
  const textRule = Object.values(TextRule).find((rule) => rule === upload.textRule);
  return (
    <>
      <UploadPreview key={upload.id} upload={upload} />
      {upload.nudityScore !== null && (
        <MetricBar
          label={t('uploads.nudityScore')}
          value={formatPercent(upload.nudityScore)}
          progress={upload.nudityScore}
          tone={upload.isFlagged && !textRule ? 'danger' : 'neutral'}
        />
      )}
      {textRule && (
        <Notice
          icon={ScanText}
          tone="warning"
          title={t(`textCheck:rules.${textRule}`)}
          message={t('uploads.textMatch')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.large,
  },
});
