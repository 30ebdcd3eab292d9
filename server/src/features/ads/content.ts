import { and, eq, ne } from 'drizzle-orm';
import { ads } from '../../db/schema/ads.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { isReportable } from '../visibility/reportable.js';

export const adContentHandlers: ContentHandlers<'ad'> = {
  ad: {
    async findContent({ db }, id, reporterId) {
      const [ad] = await db.select().from(ads).where(eq(ads.id, id));
      if (!ad || (reporterId && !isReportable(ad.visibility))) return undefined;
      return {
        authorId: ad.creatorId,
        text: [ad.advertiser, ad.text, ad.linkUrl].join('\n'),
        mediaIds: [ad.mediaId],
        visibility: ad.visibility,
        path: '/console/ads',
        audienceCount: ad.viewCount,
      };
    },

    async setVisibility({ db }, id, visibility) {
      await db
        .update(ads)
        .set({ visibility })
        .where(and(eq(ads.id, id), ne(ads.visibility, 'deleted')));
    },
  },
};
