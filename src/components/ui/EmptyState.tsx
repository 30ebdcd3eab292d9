import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import { colors, type Tone } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { LightStrip } from './LightStrip';
import { IconTile } from './ListRow';
import { VStack } from './Stack';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
}

export function EmptyState({ icon, title, message, tone = 'warning', action }: EmptyStateProps) {
  return (
    <VStack align="center" gap={8} style={styles.container}>
      <View style={styles.stage}>
        {tone === 'warning' && <LightStrip lightCount={5} height={56} />}
        <IconTile icon={icon} tone={tone} size={64} />
      </View>
      <AppText role="heading" variant="title2" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" isCompact {...action} style={styles.action} />}
    </VStack>
  );
}

/** `error` is null for a query that is waiting for the network. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'not_found')) {
    const action = { label: t('goBack'), onPress: navigateBack };
    return (
      <EmptyState
        icon={EyeOff}
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={action}
      />
    );
  }
  const action = { label: t('retry'), icon: RotateCw, onPress: onRetry };
  if (error === null) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 32, paddingHorizontal: 16 },
  stage: {
    width: 220,
    paddingBottom: 20,
    marginBottom: 12,
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  action: { marginTop: 12 },
});
