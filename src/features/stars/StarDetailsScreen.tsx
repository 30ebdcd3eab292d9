import { useTranslation } from 'react-i18next';
import type { StarDetailsInput } from '@/api/generated/api.schemas';
import { updateStarDetails } from '@/api/generated/stars';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { navigateBack } from '@/lib/navigation';
import { StarDetailsFields, useStarDetailsForm } from './components/StarDetailsFields';
import { starKeys, useStarApplication } from './hooks/useStars';

function StarDetailsForm({ details }: { details: StarDetailsInput }) {
  const { t } = useTranslation(['stars', 'common']);
  const form = useStarDetailsForm(details);
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);
  const update = useAction((input: StarDetailsInput) => updateStarDetails(input), {
    invalidates: [starKeys.all],
    successMessage: t('common:saved'),
    onSuccess() {
      markSaved();
      navigateBack();
    },
    onError: (error) => markFormErrors(form, error),
  });
  return (
    <Screen
      title={t('details.title')}
      footer={
        <ActionBar>
          <Button
            label={t('common:save')}
            isFlexible
            isLoading={update.isPending}
            onPress={() => void form.handleSubmit(update.run)()}
          />
        </ActionBar>
      }
    >
      <StarDetailsFields form={form} />
    </Screen>
  );
}

export function StarDetailsScreen() {
  const { t } = useTranslation('stars');
  return (
    <QueryScreen query={useStarApplication(true)} title={t('details.title')}>
      {(details) => <StarDetailsForm details={details} />}
    </QueryScreen>
  );
}
