import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/stores/dialogStore';

/** Asks before a form with changes is left. Call the returned function before leaving on a save. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSaved.current) return leaveScreen();
    confirmAction(
      {
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      },
      leaveScreen,
    );
  });
  return () => {
    isSaved.current = true;
  };
}
