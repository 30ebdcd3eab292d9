import { useTranslation } from 'react-i18next';
import { useDialogStore, type MenuAction } from '@/stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { VStack } from './Stack';

function ConfirmationSheet() {
  const { t } = useTranslation();
  const confirmation = useDialogStore((state) => state.confirmation);
  function resolveConfirmation(isConfirmed: boolean) {
    useDialogStore.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  }
  return (
    <Sheet
      isOpen={confirmation !== null}
      onClose={() => resolveConfirmation(false)}
      title={confirmation?.title}
    >
      {confirmation && (
        <>
          {confirmation.message !== undefined && (
            <AppText color="textSecondary">{confirmation.message}</AppText>
          )}
          <VStack gap={8}>
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={confirmation.cancelLabel ?? t('cancel')}
              variant="secondary"
              onPress={() => resolveConfirmation(false)}
            />
          </VStack>
        </>
      )}
    </Sheet>
  );
}

function ActionMenuSheet() {
  const menu = useDialogStore((state) => state.menu);
  const closeMenu = () => useDialogStore.setState({ menu: null });
  function selectAction(action: MenuAction) {
    closeMenu();
    action.onPress();
  }
  return (
    <Sheet isOpen={menu !== null} onClose={closeMenu} title={menu?.title}>
      <ListGroup>
        {menu?.actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** Shows what `requestConfirmation` and `showActionMenu` ask for. */
export function DialogHost() {
  return (
    <>
      <ActionMenuSheet />
      <ConfirmationSheet />
    </>
  );
}
