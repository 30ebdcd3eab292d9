export function DeletionScheduledScreen() {
  return null;
}
