import { z } from 'zod';

/**
 * - `pending`: an upload or the item itself awaits approval. `rejected`: it was refused.
 * - `held`: the text check warned and staff have not decided.
 * - `hidden`: by reports, until staff review it. `removed`: by staff. `deleted`: by its author.
 */
export const VISIBILITIES = [
  'visible',
  'pending',
  'rejected',
  'held',
  'hidden',
  'removed',
  'deleted',
] as const;
export const visibilitySchema = z.enum(VISIBILITIES).meta({ id: 'Visibility' });
export type Visibility = z.infer<typeof visibilitySchema>;

/** Everything that can be reported or can own an upload. */
export const CONTENT_TYPES = [
  'activity',
  'paid_post',
  'profile',
  'call',
  'group_message',
  'group_entry',
  'quiz',
  'learning_session',
  'session_question',
  'meetup',
  'greeting',
  'qa_message',
  'market_item',
  'auction',
  'souvenir',
  'audition',
  'audition_entry',
  'ad',
] as const;
export const contentTypeSchema = z.enum(CONTENT_TYPES).meta({ id: 'ContentType' });
export type ContentType = z.infer<typeof contentTypeSchema>;
