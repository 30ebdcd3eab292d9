import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '@/api/errorMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { Wordmark } from '@/components/ui/Wordmark';
import { fonts, sizes } from '@/constants/theme';
import { useAuthStore } from '@/stores/authStore';
import { LegalLinks } from './components/LegalLinks';
import { PortraitCollage } from './components/PortraitCollage';
import { useRequestCode } from './hooks/useSignIn';

const APPLICATION_PATH = '/apply';

function setApplicationIntent(isApplying: boolean): void {
  const { pendingPath } = useAuthStore.getState();
  if (isApplying || pendingPath === APPLICATION_PATH)
    useAuthStore.setState({ pendingPath: isApplying ? APPLICATION_PATH : null });
}

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const [identifier, setIdentifier] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  const openCodeScreen = (sentTo: string) =>
    router.push({ pathname: '/code', params: { identifier: sentTo } });
  const codeRequest = useRequestCode(openCodeScreen);
  const requestError = codeRequest.error;

  function continueSignIn(isApplying: boolean) {
    setApplicationIntent(isApplying);
    setIsMissing(identifier.trim() === '');
    if (identifier.trim() !== '') codeRequest.run(identifier.trim());
  }

  function changeIdentifier(text: string) {
    setIdentifier(text);
    setIsMissing(false);
    if (requestError) codeRequest.reset();
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={130}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.collage}>
        <PortraitCollage />
      </View>
      <VStack gap={12} style={[styles.content, { paddingBottom: insets.bottom + 8 }]}>
        <Wordmark />
        <AppText role="heading" variant="display">
          {t('welcome.title')}
          {'\n'}
          <AppText variant="display" color="warning" style={styles.italic}>
            {t('welcome.titleAccent')}
          </AppText>
        </AppText>
        <AppText color="textSecondary" style={styles.lead}>
          {t('welcome.message')}
        </AppText>
        <TextField
          label={t('welcome.identifier')}
          placeholder={t('welcome.identifier')}
          isLabelHidden
          icon={AtSign}
          value={identifier}
          onChangeText={changeIdentifier}
          onSubmitEditing={() => continueSignIn(false)}
          error={
            isMissing
              ? t('errors.invalid_identifier')
              : requestError
                ? getErrorMessage(requestError)
                : undefined
          }
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          maxLength={254}
        />
        <VStack gap={2}>
          <Button
            label={t('welcome.continueAsFan')}
            isLoading={codeRequest.isPending}
            onPress={() => continueSignIn(false)}
          />
          <Button
            label={t('welcome.applyAsStar')}
            icon={Star}
            variant="plain"
            isCompact
            onPress={() => continueSignIn(true)}
          />
          <LegalLinks />
        </VStack>
      </VStack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  collage: { flexGrow: 1, minHeight: 200, marginBottom: -20 },
  content: { paddingHorizontal: sizes.gutter },
  italic: { fontFamily: fonts.serifItalic },
  lead: { fontSize: 17, lineHeight: 24, marginBottom: 8 },
});
