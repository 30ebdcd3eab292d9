import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { showError } from '@/api/errorMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/ListRow';
import { VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';

/** The camera reports a code on every frame. It counts again after this long out of view. */
const RESCAN_DELAY_MS = 3000;

interface TicketScannerProps {
  isBusy: boolean;
  onScan: (code: string) => void;
}

function ScannerCamera({ isBusy, onScan }: TicketScannerProps) {
  const lastScan = useRef({ code: '', seenAt: 0 });
  function handleCode(code: string) {
    const isSameCode = code === lastScan.current.code;
    if (isBusy && !isSameCode) return;
    const isRepeat = isSameCode && Date.now() - lastScan.current.seenAt < RESCAN_DELAY_MS;
    lastScan.current = { code, seenAt: Date.now() };
    if (!isRepeat) onScan(code);
  }
  return (
    <>
      <CameraView
        testID="ticket-camera"
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => handleCode(data)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.target} />
    </>
  );
}

/** Asks for the camera only when the user starts scanning. */
export function TicketScanner(props: TicketScannerProps) {
  const { t } = useTranslation('events');
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState<'idle' | 'scanning' | 'denied'>('idle');
  const isFocused = useIsFocused();

  async function startScanning() {
    const { granted } = await requestPermission();
    setStatus(granted ? 'scanning' : 'denied');
  }

  if (status === 'scanning') {
    return <View style={styles.frame}>{isFocused && <ScannerCamera {...props} />}</View>;
  }
  return (
    <VStack gap={12} style={styles.frame}>
      <IconTile icon={ScanLine} tone="warning" size={64} />
      <AppText color="textSecondary" align="center">
        {t(status === 'denied' ? 'checkIn.cameraDenied' : 'checkIn.scanHint')}
      </AppText>
      <Button
        label={t('checkIn.scan')}
        variant="inverse"
        isCompact
        onPress={() => void startScanning().catch(showError)}
      />
      {status === 'denied' && (
        <Button
          label={t('checkIn.openSettings')}
          variant="secondary"
          isCompact
          onPress={() => void Linking.openSettings()}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 280,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.extraLarge,
    backgroundColor: colors.card,
  },
  target: {
    width: 190,
    height: 190,
    borderWidth: 3,
    borderRadius: radii.extraLarge,
    borderColor: colors.textPrimary,
  },
});
