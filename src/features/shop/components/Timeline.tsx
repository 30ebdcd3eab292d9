import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, tones, withAlpha, type Tone } from '@/constants/theme';
import { formatDay } from '@/lib/format';

const MARK_SIZE = 28;

export interface TimelineStep {
  title: string;
  subtitle?: string;
  /** Absent for a step that is still to come. */
  time?: string | null;
  isFailure?: boolean;
  /** The mark of a step that is still to come. */
  icon?: LucideIcon;
  details?: ReactNode;
}

function StepMark({ time, isFailure, icon: PendingIcon }: TimelineStep) {
  if (!time) {
    return (
      <View style={[styles.mark, styles.pendingMark]}>
        {PendingIcon && <PendingIcon size={14} color={colors.textSecondary} />}
      </View>
    );
  }
  const Icon = isFailure ? X : Check;
  return (
    <View
      style={[styles.mark, { backgroundColor: isFailure ? colors.danger : tones.success.tint }]}
    >
      <Icon size={14} strokeWidth={2.5} color={isFailure ? colors.onAccent : colors.success} />
    </View>
  );
}

function StepRow({ step, nextStep }: { step: TimelineStep; nextStep?: TimelineStep }) {
  const titleColor = step.time ? 'textPrimary' : 'textSecondary';
  return (
    <HStack role="listitem" gap={12} align="stretch">
      <VStack align="center" gap={3} style={styles.rail}>
        <StepMark {...step} />
        {nextStep && <View style={[styles.line, !!nextStep.time && styles.completedLine]} />}
      </VStack>
      <VStack gap={2} isFlexible style={[styles.content, nextStep && styles.spacedContent]}>
        <HStack>
          <AppText variant="bodyStrong" color={step.isFailure ? 'danger' : titleColor} isFlexible>
            {step.title}
          </AppText>
          {!!step.time && (
            <AppText variant="caption" color="textTertiary">
              {formatDay(step.time)}
            </AppText>
          )}
        </HStack>
        {step.subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary" selectable>
            {step.subtitle}
          </AppText>
        )}
        {step.details}
      </VStack>
    </HStack>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow key={step.title} step={step} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}

/** A note from staff, for the `details` of a step. */
export function TimelineNote({ label, text, tone }: { label: string; text: string; tone: Tone }) {
  return (
    <VStack gap={4} style={[styles.note, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="label" style={{ color: tones[tone].color }}>
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  rail: { paddingBottom: 3 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pendingMark: { borderWidth: 1.5, borderColor: colors.borderStrong },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  completedLine: { backgroundColor: withAlpha(colors.success, 0.4) },
  content: { paddingTop: 4 },
  spacedContent: { paddingBottom: 16, minHeight: 48 },
  note: { marginTop: 6, padding: 14, borderRadius: radii.large },
});
