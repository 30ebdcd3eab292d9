import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const quizContentHandlers: ContentHandlers<'quiz'> = {
  quiz: unimplementedContent,
};
