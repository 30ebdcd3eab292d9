export function FeedAdSlot(_props: { slotIndex: number }) {
  return null;
}
