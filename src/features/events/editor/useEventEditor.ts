import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import type { HostedEvent, HostedEventKind } from '@/api/generated/api.schemas';
import { saveLearningSession } from '@/api/generated/learning-sessions';
import { saveMeetup } from '@/api/generated/meetups';
import { useAction, type TextOptions } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { EVENT_KINDS } from '../eventKinds';
import { eventKeys } from '../hooks/useEvents';
import {
  createEventSchema,
  getEditedEventValues,
  getNewEventValues,
  toMeetupInput,
  toSessionInput,
  type EditedEvent,
  type EventFormValues,
} from './eventForm';

const FIELDS_BY_ERROR_CODE: Record<string, keyof EventFormValues | undefined> = {
  event_start_out_of_range: 'startAt',
  venue_time_invalid: 'startAt',
  schedule_conflict: 'startAt',
  capacity_below_bookings: 'capacity',
};

export function useEventEditor(kind: HostedEventKind, event?: EditedEvent) {
  const { t } = useTranslation('events');
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(createEventSchema(t)),
    defaultValues: event ? getEditedEventValues(event) : getNewEventValues(kind),
  });
  const uploads = useMediaUploads({
    purpose: 'cover',
    maxCount: 1,
    initialAssets: event?.cover ? [event.cover] : [],
  });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty || uploads.hasChanges);

  function saveEvent(values: EventFormValues, textOptions: TextOptions): Promise<HostedEvent> {
    const coverMediaId = uploads.mediaIds[0] ?? null;
    return kind === 'session'
      ? saveLearningSession(eventId, { ...toSessionInput(values, coverMediaId), ...textOptions })
      : saveMeetup(eventId, { ...toMeetupInput(values, coverMediaId), ...textOptions });
  }

  const submission = useAction(saveEvent, {
    invalidates: [eventKeys.all],
    onSuccess(savedEvent) {
      markSaved();
      showToast({
        message: t(
          savedEvent.visibility === 'visible' ? 'editor.published' : 'editor.sentForReview',
        ),
      });
      if (event) navigateBack();
      else router.dismissTo(`/studio${EVENT_KINDS[kind].path}`);
    },
    // The marked field can be scrolled out of view, so the error is also shown as a toast.
    onError(error) {
      const field = error instanceof ApiError ? FIELDS_BY_ERROR_CODE[error.code] : undefined;
      if (field) form.setError(field, { message: getErrorMessage(error) });
      else markFormErrors(form, error);
    },
  });
  const submitForm = form.handleSubmit(submission.run, () =>
    showToast({ message: t('editor.invalid'), tone: 'danger' }),
  );

  return { form, uploads, isSaving: submission.isPending, submitForm: () => void submitForm() };
}
