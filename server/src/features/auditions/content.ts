import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const auditionContentHandlers: ContentHandlers<'audition' | 'audition_entry'> = {
  audition: unimplementedContent,
  audition_entry: unimplementedContent,
};
