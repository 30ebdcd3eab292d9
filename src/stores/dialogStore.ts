import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface DialogState {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  menu: { title?: string; actions: MenuAction[] } | null;
}

/** Rendered by `DialogHost`. */
export const useDialogStore = create<DialogState>(() => ({ confirmation: null, menu: null }));

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useDialogStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

/** Runs `onConfirm` if the user confirms. */
export function confirmAction(confirmation: Confirmation, onConfirm: () => void): void {
  void requestConfirmation(confirmation).then((isConfirmed) => isConfirmed && onConfirm());
}

/** `false` entries are skipped, so an action can be conditional. */
export function showActionMenu(actions: (MenuAction | false)[], title?: string): void {
  useDialogStore.setState({
    menu: { title, actions: actions.filter((action) => action !== false) },
  });
}
