import type { ContentHandlers } from '../cases/content-handler.js';
import { createEventContentHandler } from '../seats/content.js';
import { findVenue, listVenueLines } from './service.js';

export const meetupContentHandlers: ContentHandlers<'meetup'> = {
  meetup: createEventContentHandler('meetup', async (context, meetupId) =>
    listVenueLines(await findVenue(context, meetupId)),
  ),
};
