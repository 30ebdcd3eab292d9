import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';
import type { ApiError } from '@/api/ApiError';
import { showError } from '@/api/errorMessage';
import { TextRule } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import type { Tone } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { resolveTextDecision, useTextWarningStore } from '@/stores/textWarningStore';
import { MatchedText } from './components/MatchedText';

/** A directory of free helplines by country. */
const HELPLINE_URL = 'https://findahelpline.com';

const refusalSchema = z.object({
  rule: z.enum(TextRule).catch('classifier'),
  text: z.string().catch(''),
  spans: z.array(z.object({ start: z.number(), end: z.number() })).catch([]),
  canSendAnyway: z.boolean().catch(false),
});
type Refusal = z.infer<typeof refusalSchema>;

const editText = () => resolveTextDecision('edit');
const sendText = () => resolveTextDecision('send');

function openRules(): void {
  editText();
  router.push('/legal/rules');
}

function PromptHeader({
  icon,
  tone,
  title,
  message,
}: {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}) {
  return (
    <HStack gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} size={44} />
      <VStack gap={4} isFlexible>
        <AppText role="heading" variant="title2">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </VStack>
    </HStack>
  );
}

function SupportMessage() {
  const { t } = useTranslation('textCheck');
  return (
    <>
      <PromptHeader
        icon={LifeBuoy}
        tone="success"
        title={t('support.title')}
        message={t('support.message')}
      />
      <Button
        label={t('support.findHelpline')}
        onPress={() => void Linking.openURL(HELPLINE_URL).catch(showError)}
      />
      <HStack>
        <Button
          label={t('support.goBack')}
          variant="secondary"
          isCompact
          isFlexible
          onPress={editText}
        />
        <Button
          label={t('support.send')}
          variant="secondary"
          isCompact
          isFlexible
          onPress={sendText}
        />
      </HStack>
      <AppText variant="footnote" color="textTertiary" align="center">
        {t('support.noPenalty')}
      </AppText>
    </>
  );
}

function RefusalMessage({ refusal, isBlocked }: { refusal: Refusal; isBlocked: boolean }) {
  const { t } = useTranslation('textCheck');
  const { rule, text, spans, canSendAnyway } = refusal;
  const kind = isBlocked ? 'blocked' : 'warning';
  const tone = isBlocked ? 'danger' : 'warning';
  useEffect(() => playHaptic(isBlocked ? 'error' : 'warning'), [isBlocked]);

  return (
    <>
      <PromptHeader
        icon={isBlocked ? ShieldX : HeartHandshake}
        tone={tone}
        title={t(`${kind}.title`)}
        message={`${t(`explanations.${rule}`)} ${t(`${kind}.advice`)}`}
      />
      {text !== '' && <MatchedText text={text} spans={spans} tone={tone} />}
      <HStack>
        <Button
          label={t(canSendAnyway ? 'sendAnyway' : 'readRules')}
          variant="secondary"
          isCompact
          isFlexible
          onPress={canSendAnyway ? sendText : openRules}
        />
        <Button
          label={t(canSendAnyway ? 'editMessage' : 'editText')}
          icon={PenLine}
          isCompact
          isFlexible
          onPress={editText}
        />
      </HStack>
      {canSendAnyway && (
        <AppText variant="footnote" color="textTertiary" align="center">
          {t('warning.heldNote')}
        </AppText>
      )}
    </>
  );
}

function PromptContent({ error }: { error: ApiError }) {
  const refusal = refusalSchema.parse(error.details);
  if (refusal.rule === 'self_harm') return <SupportMessage />;
  return <RefusalMessage refusal={refusal} isBlocked={error.code === 'text_blocked'} />;
}

/** Dismissing the sheet counts as choosing to edit, so the draft is always kept. */
export function TextWarningPrompt() {
  const request = useTextWarningStore((state) => state.request);
  return (
    <Sheet isOpen={request !== null} onClose={editText}>
      {request && <PromptContent error={request.error} />}
    </Sheet>
  );
}
