import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import { createCallSlots } from '@/api/generated/calls';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DateField, DateTimeField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Grid } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { PriceTierField } from '@/features/payments/components/PriceTierField';
import { showToast } from '@/lib/toast';
import { WeekdayPicker } from './components/WeekdayPicker';
import { callKeys } from './hooks/useCalls';
import {
  countSlots,
  createDefaultPlan,
  getRunEndTime,
  MAX_DAYS_AHEAD,
  toBatchInput,
  type SlotPlan,
} from './slotPlan';

const STEPPERS = [
  { name: 'lengthMin', minimum: 1, maximum: 30 },
  { name: 'slotsPerDay', minimum: 1, maximum: 40 },
  { name: 'gapMin', minimum: 2, maximum: 60 },
] as const;

const isTimeError = (error: unknown) =>
  hasErrorCode(error, 'schedule_conflict', 'slot_in_past', 'slot_too_far_ahead');

interface PlanFieldsProps {
  plan: SlotPlan;
  onChange: (changes: Partial<SlotPlan>) => void;
}

function DayFields({ plan, onChange, error }: PlanFieldsProps & { error?: string }) {
  const { t } = useTranslation('calls');
  const maximumDate = dayjs().add(MAX_DAYS_AHEAD, 'day').toDate();
  return (
    <>
      <Field error={error}>
        <DateTimeField
          label={t(plan.isRepeating ? 'editor.firstDay' : 'booking.date')}
          timeLabel={t('editor.startTime')}
          value={plan.startAt}
          minimumDate={new Date()}
          maximumDate={maximumDate}
          onChange={(startAt) => onChange({ startAt })}
        />
      </Field>
      {plan.isRepeating && (
        <>
          <DateField
            label={t('editor.lastDay')}
            value={plan.lastDay}
            minimumDate={plan.startAt}
            maximumDate={maximumDate}
            onChange={(lastDay) => onChange({ lastDay })}
          />
          <Field
            label={t('editor.weekdays')}
            error={countSlots(plan) === 0 ? t('errors.slot_batch_empty') : undefined}
          >
            <WeekdayPicker value={plan.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
          </Field>
        </>
      )}
    </>
  );
}

function RunFields({ plan, onChange }: PlanFieldsProps) {
  const { t } = useTranslation('calls');
  const steppers = STEPPERS.filter(({ name }) => name !== 'gapMin' || plan.slotsPerDay > 1);
  return (
    <Grid>
      {steppers.map(({ name, ...range }) => (
        <Field key={name} label={t(`editor.${name}`)}>
          <Stepper
            {...range}
            label={t(`editor.${name}`)}
            value={plan[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        </Field>
      ))}
    </Grid>
  );
}

export function SlotEditorScreen() {
  const { t } = useTranslation('calls');
  const [batchId] = useState(() => randomUUID());
  const [defaultPlan] = useState(createDefaultPlan);
  const [plan, setPlan] = useState(defaultPlan);
  const markSaved = useUnsavedChangesGuard(plan !== defaultPlan);
  const creation = useAction(() => createCallSlots(batchId, toBatchInput(plan)), {
    invalidates: [callKeys.all],
    onSuccess({ slotCount }) {
      markSaved();
      showToast({ message: t('editor.created', { count: slotCount }) });
      router.dismissTo('/studio/calls?pane=slots');
    },
    onError: isTimeError,
  });
  const slotCount = countSlots(plan);

  function changePlan(changes: Partial<SlotPlan>) {
    if (creation.error) creation.reset();
    setPlan({ ...plan, ...changes });
  }

  const summary = (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('editor.summary', { startAt: plan.startAt, endAt: getRunEndTime(plan) })}
    </AppText>
  );
  return (
    <Screen
      title={t('editor.title')}
      backButton="close"
      footer={
        <ActionBar header={summary}>
          <Button
            label={t('editor.submit', { count: slotCount })}
            isFlexible
            isDisabled={slotCount === 0}
            isLoading={creation.isPending}
            onPress={() => creation.run()}
          />
        </ActionBar>
      }
    >
      <SegmentedControl
        options={[
          { value: false, label: t('editor.once') },
          { value: true, label: t('editor.repeating') },
        ]}
        value={plan.isRepeating}
        onChange={(isRepeating) => changePlan({ isRepeating })}
      />
      <DayFields
        plan={plan}
        onChange={changePlan}
        error={isTimeError(creation.error) ? getErrorMessage(creation.error) : undefined}
      />
      <RunFields plan={plan} onChange={changePlan} />
      <PriceTierField
        label={t('editor.price')}
        value={plan.priceCents}
        onChange={(priceCents) => changePlan({ priceCents })}
      />
    </Screen>
  );
}
