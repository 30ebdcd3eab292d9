import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { showError } from '@/api/errorMessage';
import type { CallBooking, CallNoteInput } from '@/api/generated/api.schemas';
import { saveCallNote } from '@/api/generated/calls';
import { useIsOnline } from '@/api/useIsOnline';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const SAVE_DELAY_MS = 1200;

/** Saves after a pause in typing. A refusal is shown in place, since a prompt would interrupt. */
export function useNoteAutosave({ id, namePronunciation, note }: CallBooking) {
  const isOnline = useIsOnline();
  const [edits, setEdits] = useState<CallNoteInput>();
  const settledEdits = useDebouncedValue(edits, SAVE_DELAY_MS);
  const { mutate, variables, isSuccess, error } = useMutation({
    mutationFn: (input: CallNoteInput) => saveCallNote(id, input),
    // Saves of one scope run in order, so an older text cannot overwrite a newer one.
    scope: { id: `callNote:${id}` },
  });
  useEffect(() => {
    if (settledEdits && isOnline) mutate(settledEdits);
  }, [settledEdits, isOnline, mutate]);

  const isSaved = !edits || (isSuccess && variables === edits);
  useUnsavedChangesGuard(!isSaved && (error !== null || !isOnline));
  const saveLastEdits = useEffectEvent(() => {
    if (edits && edits !== settledEdits && isOnline) saveCallNote(id, edits).catch(showError);
  });
  useEffect(() => () => saveLastEdits(), []);

  const values = edits ?? { namePronunciation, note };
  return {
    values,
    isSaved,
    error,
    changeValues: (changes: Partial<CallNoteInput>) => setEdits({ ...values, ...changes }),
    retrySave: () => mutate(values),
  };
}
