import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { Logo } from '@/components/ui/Wordmark';
import { colors, radii, textStyles } from '@/constants/theme';
import { formatDuration } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { navigateBack } from '@/lib/navigation';
import { getServerTime } from '@/lib/serverTime';
import { showToast } from '@/lib/toast';
import { useServerTime } from '@/lib/useServerTime';
import { useRequestCode, useVerifyCode } from './hooks/useSignIn';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * 60_000;
const RESEND_DELAY_MS = 30_000;

function CodeTimers({ sentAt, onResend }: { sentAt: number; onResend: () => void }) {
  const { t } = useTranslation('auth');
  const elapsedMs = Math.max(0, useServerTime() - sentAt);
  return (
    <HStack gap={6}>
      <Clock size={14} color={colors.textTertiary} />
      <AppText variant="caption" color="textTertiary" isFlexible>
        {elapsedMs < CODE_LIFETIME_MS
          ? t('code.expiresIn', { time: formatDuration(CODE_LIFETIME_MS - elapsedMs) })
          : t('code.expired')}
      </AppText>
      {elapsedMs < RESEND_DELAY_MS ? (
        <AppText variant="caption" color="textTertiary">
          {t('code.resendIn', { time: formatDuration(RESEND_DELAY_MS - elapsedMs) })}
        </AppText>
      ) : (
        <TextLink label={t('code.resend')} color="accent" onPress={onResend} />
      )}
    </HStack>
  );
}

export function CodeScreen() {
  const { t } = useTranslation('auth');
  const { identifier = '' } = useLocalSearchParams<{ identifier?: string }>();
  const input = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(getServerTime);

  const verification = useVerifyCode(identifier, (error) => {
    playHaptic('error');
    // After a network failure the code stays, so that Verify retries it.
    if (hasErrorCode(error, 'code_incorrect', 'code_expired')) input.current?.clear();
  });
  const resend = useRequestCode(() => {
    setSentAt(getServerTime());
    verification.reset();
    showToast({ message: t('code.resent') });
  });
  const error = resend.error ?? verification.error;

  function verifyCode(fullCode: string) {
    resend.reset();
    verification.run(fullCode);
  }

  return (
    <Screen glow="accent" gap={20}>
      <VStack gap={8} style={styles.heading}>
        <Logo size={56} />
        <AppText role="heading" variant="title1" style={styles.title}>
          {t(identifier.includes('@') ? 'code.emailTitle' : 'code.phoneTitle')}
        </AppText>
        <VStack gap={2}>
          <AppText color="textSecondary">{t('code.sentTo')}</AppText>
          <HStack>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {identifier}
            </AppText>
            <TextLink label={t('code.change')} isUnderlined onPress={navigateBack} />
          </HStack>
        </VStack>
      </VStack>
      <VStack gap={14}>
        <OtpInput
          ref={input}
          numberOfDigits={CODE_LENGTH}
          type="numeric"
          focusColor={colors.accent}
          onTextChange={setCode}
          onFilled={verifyCode}
          textInputProps={{ 'aria-label': t('code.label'), keyboardAppearance: 'dark' }}
          textProps={{ maxFontSizeMultiplier: 1.4 }}
          theme={{
            containerStyle: styles.cells,
            pinCodeContainerStyle: error
              ? { ...styles.cell, borderColor: colors.danger }
              : styles.cell,
            pinCodeTextStyle: styles.digit,
          }}
        />
        {error && (
          <AppText role="alert" variant="caption" color="danger">
            {getErrorMessage(error)}
          </AppText>
        )}
        <CodeTimers sentAt={sentAt} onResend={() => resend.run(identifier)} />
      </VStack>
      <Button
        label={t('code.verify')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 24 },
  title: { marginTop: 8 },
  cells: { gap: 8 },
  cell: {
    flex: 1,
    width: 'auto',
    height: 64,
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  digit: { ...textStyles.numberMedium, fontSize: 26, lineHeight: 34, color: colors.textPrimary },
});
