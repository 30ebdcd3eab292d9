import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const marketplaceContentHandlers: ContentHandlers<'market_item'> = {
  market_item: unimplementedContent,
};
