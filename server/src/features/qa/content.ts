import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const qaContentHandlers: ContentHandlers<'qa_message'> = {
  qa_message: unimplementedContent,
};
