import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const groupActivityContentHandlers: ContentHandlers<'group_entry'> = {
  group_entry: unimplementedContent,
};
