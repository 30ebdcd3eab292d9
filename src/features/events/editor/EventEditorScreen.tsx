import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostedEventKind } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText, Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MediaField } from '@/features/media/components/MediaField';
import { useLearningSession, useMeetup } from '../hooks/useEvents';
import { MAX_CAPACITIES, type EditedEvent } from './eventForm';
import { EventTermsFields } from './EventTermsFields';
import { useEventEditor } from './useEventEditor';

const MEETUP_MODES = ['online', 'offline'] as const;

function EventEditor({ kind, event }: { kind: HostedEventKind; event?: EditedEvent }) {
  const { t } = useTranslation(['events', 'common']);
  const { form, uploads, isSaving, submitForm } = useEventEditor(kind, event);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const hasBookings = event !== undefined && event.availableCount < event.capacity;
  const modeOptions = MEETUP_MODES.map((value) => ({ value, label: t(`mode.${value}`) }));

  return (
    <Screen
      title={t(event ? `${kind}.edit` : `${kind}.create`)}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t(event ? 'common:save' : 'editor.publish')}
            isFlexible
            isDisabled={!uploads.isComplete}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      {hasBookings && (
        <Notice icon={Lock} title={t('editor.locked')} message={t('errors.event_has_bookings')} />
      )}
      {kind === 'meetup' && !hasBookings && (
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <SegmentedControl options={modeOptions} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FormTextField control={control} name="title" label={t('editor.title')} maxLength={80} />
      {!hasBookings && <EventTermsFields control={control} />}
      <FormTextField
        control={control}
        name="capacity"
        label={t('editor.capacity')}
        hint={t('editor.capacityHint', { maxCapacity: MAX_CAPACITIES[type] })}
        keyboardType="number-pad"
        maxLength={5}
      />
      {kind === 'session' && (
        <FormTextField
          control={control}
          name="objectives"
          label={t('editor.objectives')}
          hint={t('editor.objectivesHint')}
          multiline
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        multiline
        maxLength={1000}
      />
      {!hasBookings && (
        <MediaField uploads={uploads} label={t('editor.cover')} hint={t('editor.coverHint')} />
      )}
      <IconText
        icon={Info}
        text={t(type === 'offline' ? 'editor.offlineRule' : 'editor.onlineRule')}
      />
    </Screen>
  );
}

export const NewSessionScreen = () => <EventEditor kind="session" />;
export const NewMeetupScreen = () => <EventEditor kind="meetup" />;

export function EditSessionScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <QueryScreen query={useLearningSession(sessionId)} backButton="close">
      {(session) => <EventEditor kind="session" event={session} />}
    </QueryScreen>
  );
}

export function EditMeetupScreen() {
  const { meetupId } = useLocalSearchParams<{ meetupId: string }>();
  return (
    <QueryScreen query={useMeetup(meetupId)} backButton="close">
      {(meetup) => <EventEditor kind="meetup" event={meetup} />}
    </QueryScreen>
  );
}
