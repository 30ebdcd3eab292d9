import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { rooms } from '../../db/schema/rooms.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';

export const ROOM_CHANGE_TOPIC = 'room_changed';

/** Declares the job through which a product learns of changes in its rooms. */
export const defineRoomJob = (name: string) => defineJob(name, z.object({ roomId: z.uuid() }));

/** Makes every node bring its media sessions in line with the room's rows. */
export function publishRoomChange(context: AppContext, roomId: string): void {
  context.eventBus.publish({ kind: 'internal', topic: ROOM_CHANGE_TOPIC, payload: roomId });
}

export async function enqueueChangeJob(context: AppContext, roomId: string): Promise<void> {
  const [room] = await context.db.select().from(rooms).where(eq(rooms.id, roomId));
  if (!room?.changeJobName) return;
  await enqueueJob(context, defineRoomJob(room.changeJobName), { roomId }, { key: roomId });
}
