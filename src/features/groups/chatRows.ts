import dayjs from 'dayjs';
import type { GroupMessage } from '@/api/generated/api.schemas';
import type { Outbox } from './hooks/useOutbox';

export interface ChatRow {
  message: GroupMessage;
  status: 'sent' | 'sending' | 'failed';
  isFirstOfDay: boolean;
}

/** Newest first, as an inverted list takes them. A stored message replaces its unsent copy. */
export function buildChatRows(
  storedMessages: GroupMessage[],
  { unsentMessages, sendingIds }: Pick<Outbox, 'unsentMessages' | 'sendingIds'>,
): ChatRow[] {
  const rowsById = new Map<string, Omit<ChatRow, 'isFirstOfDay'>>();
  for (const message of unsentMessages) {
    const status = sendingIds.includes(message.id) ? 'sending' : 'failed';
    rowsById.set(message.id, { message, status });
  }
  for (const message of storedMessages) rowsById.set(message.id, { message, status: 'sent' });

  const rows = [...rowsById.values()].sort(
    (left, right) => Date.parse(right.message.createdAt) - Date.parse(left.message.createdAt),
  );
  return rows.map((row, index) => {
    const previousTime = rows[index + 1]?.message.createdAt;
    const isFirstOfDay = !previousTime || !dayjs(previousTime).isSame(row.message.createdAt, 'day');
    return { ...row, isFirstOfDay };
  });
}
