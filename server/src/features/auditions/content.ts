import { and, eq, ne } from 'drizzle-orm';
import { auditionEntries, auditions, auditionSubmissions } from '../../db/schema/auditions.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { isReportable } from '../visibility/reportable.js';
import { getAuditionPath } from './notifications.js';

export const auditionContentHandlers: ContentHandlers<'audition' | 'audition_entry'> = {
  audition: {
    async findContent({ db }, id, reporterId) {
      const [audition] = await db.select().from(auditions).where(eq(auditions.id, id));
      if (!audition || (reporterId && !isReportable(audition.visibility))) return undefined;
      return {
        authorId: audition.creatorId,
        text: `${audition.title}\n${audition.brief}`,
        mediaIds: [audition.coverMediaId],
        visibility: audition.visibility,
        path: getAuditionPath(id),
      };
    },

    async setVisibility({ db }, id, visibility) {
      await db
        .update(auditions)
        .set({ visibility })
        .where(and(eq(auditions.id, id), ne(auditions.visibility, 'deleted')));
    },
  },

  audition_entry: {
    async findContent({ db }, id, reporterId) {
      const [row] = await db
        .select({ submission: auditionSubmissions, entry: auditionEntries, title: auditions.title })
        .from(auditionSubmissions)
        .innerJoin(auditionEntries, eq(auditionEntries.id, auditionSubmissions.entryId))
        .innerJoin(auditions, eq(auditions.id, auditionEntries.auditionId))
        .where(eq(auditionSubmissions.id, id));
      if (!row) return undefined;
      const { submission, entry } = row;
      // Only a winner's last video is ever shown to others.
      const isWinningVideo = entry.status === 'winner' && submission.round === entry.round;
      if (reporterId && !isWinningVideo) return undefined;
      return {
        authorId: entry.userId,
        text: '',
        mediaIds: [submission.videoMediaId],
        visibility: submission.visibility,
        path: getAuditionPath(entry.auditionId),
        locationName: row.title,
      };
    },

    async setVisibility({ db }, id, visibility) {
      await db
        .update(auditionSubmissions)
        .set({ visibility })
        .where(eq(auditionSubmissions.id, id));
    },
  },
};
