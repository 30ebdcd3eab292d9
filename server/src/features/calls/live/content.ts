import { unimplementedContent } from '../../../unimplemented.js';
import type { ContentHandlers } from '../../cases/content-handler.js';

export const callContentHandlers: ContentHandlers<'call'> = {
  call: unimplementedContent,
};
