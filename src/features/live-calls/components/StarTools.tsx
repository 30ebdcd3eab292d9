import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LiveCall } from '@/api/generated/api.schemas';
import { addCallMinute, promptNextTopic } from '@/api/generated/live-calls';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { liveCallKeys } from '../hooks/useLiveCall';
import { FanNote } from './FanNote';

const COLLAPSED_LINE_COUNT = 3;

export function CollapsibleFanNote({ call }: { call: LiveCall }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.note}
    >
      <FanNote call={call} lineCount={isExpanded ? undefined : COLLAPSED_LINE_COUNT} />
    </Touchable>
  );
}

export function StarTools({ call: { slotId, extraMinutes, canAddMinute } }: { call: LiveCall }) {
  const { t } = useTranslation('liveCalls');
  const promptTopic = useAction(() => promptNextTopic(slotId), {
    successMessage: t('tools.promptSent'),
  });
  const addMinute = useAction(() => addCallMinute(slotId, { extraMinutes: extraMinutes + 1 }), {
    invalidates: [liveCallKeys.state(slotId)],
  });
  const button = { variant: 'secondary', isCompact: true, isFlexible: true } as const;
  return (
    <HStack>
      <Button
        {...button}
        label={t('tools.nextTopic')}
        icon={SkipForward}
        onPress={promptTopic.run}
      />
      <Button
        {...button}
        label={t('tools.addMinute')}
        icon={Plus}
        isDisabled={!canAddMinute}
        onPress={addMinute.run}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  note: { padding: 12, borderRadius: radii.large, backgroundColor: colors.bar },
});
