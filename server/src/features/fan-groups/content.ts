import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const fanGroupContentHandlers: ContentHandlers<'group_message'> = {
  group_message: unimplementedContent,
};
