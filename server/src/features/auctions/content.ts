import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const auctionContentHandlers: ContentHandlers<'auction'> = {
  auction: unimplementedContent,
};
