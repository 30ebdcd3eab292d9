import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { UserSummary } from '@/api/generated/api.schemas';
import { blockUser } from '@/api/generated/blocks';
import { useAction } from '@/api/useAction';
import { getFirstName } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useAccount } from '@/stores/authStore';
import { confirmAction } from '@/stores/dialogStore';

/** Returns the function that asks for confirmation and then blocks the user. */
export function useBlockPrompt(onBlocked?: () => void): (user: UserSummary) => void {
  const { t } = useTranslation('blocks');
  const { isStar } = useAccount();
  const queryClient = useQueryClient();
  const block = useAction((user: UserSummary) => blockUser(user.id), {
    onSuccess(_result, user) {
      showToast({ message: t('blocked', { name: getFirstName(user.displayName) }) });
      onBlocked?.();
      void queryClient.invalidateQueries();
    },
  });

  return (user) => {
    const name = getFirstName(user.displayName);
    const consequences = [
      t('prompt.message'),
      isStar && t('prompt.asStar', { name }),
      user.isStar && t('prompt.ofStar', { name }),
    ];
    confirmAction(
      {
        title: t('prompt.title', { name }),
        message: consequences.filter(Boolean).join(' '),
        confirmLabel: t('prompt.confirm', { name }),
        isDestructive: true,
      },
      () => block.run(user),
    );
  };
}
