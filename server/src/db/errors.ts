import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findDatabaseError(error)?.constraint === constraintName;
}
