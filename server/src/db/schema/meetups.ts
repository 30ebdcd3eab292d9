import { pgTable, text } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns.js';
import { createHostedEventIdColumn, createSeatIdColumn } from './seats.js';

/** Where an offline meetup takes place. An online meetup has no row. */
export const meetupVenues = pgTable('meetup_venues', {
  meetupId: createHostedEventIdColumn().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  timeZone: text().notNull(),
});

export const tickets = pgTable('tickets', {
  seatId: createSeatIdColumn().primaryKey(),
  code: text().notNull().unique(),
  checkedInAt: createTimeColumn(),
});
