import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { VStack } from './Stack';
import { TextField } from './TextField';

interface MessageComposerProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  maxLength?: number;
  isDisabled?: boolean;
  isSending?: boolean;
  header?: ReactNode;
}

/** A `Screen` footer. Offline, the draft can be edited but not sent. */
export function MessageComposer({
  label,
  value,
  onChangeText,
  onSend,
  maxLength = 1000,
  isDisabled,
  isSending,
  header,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const canSend = useIsOnline() && !isDisabled && !isSending && value.trim() !== '';
  return (
    <ActionBar header={header}>
      <VStack isFlexible>
        <TextField
          label={label}
          placeholder={label}
          isLabelHidden
          isRounded
          multiline
          numberOfLines={Math.min(4, Math.ceil((value.length + 1) / 32))}
          editable={!isDisabled}
          maxLength={maxLength}
          value={value}
          onChangeText={onChangeText}
        />
      </VStack>
      <IconButton
        icon={ArrowUp}
        label={t('send')}
        variant="accent"
        isDisabled={!canSend}
        onPress={onSend}
      />
    </ActionBar>
  );
}
