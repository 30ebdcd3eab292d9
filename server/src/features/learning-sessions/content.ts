import { unimplementedContent } from '../../unimplemented.js';
import type { ContentHandlers } from '../cases/content-handler.js';

export const learningSessionContentHandlers: ContentHandlers<
  'learning_session' | 'session_question'
> = {
  learning_session: unimplementedContent,
  session_question: unimplementedContent,
};
