import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { quizKeys } from '../hooks/quizKeys';

interface ReasonSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle: string;
  label: string;
  submitLabel: string;
  successMessage: string;
  maxLength?: number;
  isDestructive?: boolean;
  send: (reason: string) => Promise<unknown>;
  /** Shown above the text field. */
  children?: ReactNode;
}

/** A quiz action that needs one written explanation. The text outlives a dismissal of the sheet. */
export function ReasonSheet({
  label,
  submitLabel,
  successMessage,
  maxLength = 300,
  isDestructive,
  send,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation('quizzes');
  const form = useForm({
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, t('reasonRequired')) })),
    defaultValues: { reason: '' },
  });
  const action = useAction(({ reason }: { reason: string }) => send(reason), {
    invalidates: [quizKeys.all],
    successMessage,
    onSuccess() {
      sheetProps.onClose();
      form.reset();
    },
    onError: (error) => markFormErrors(form, error),
  });
  return (
    <Sheet {...sheetProps}>
      {children}
      <FormTextField
        control={form.control}
        name="reason"
        label={label}
        multiline
        maxLength={maxLength}
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={action.isPending}
        onPress={() => void form.handleSubmit(action.run)()}
      />
    </Sheet>
  );
}
