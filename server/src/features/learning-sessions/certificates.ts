import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { certificates } from '../../db/schema/learning-sessions.js';
import { hostedEvents, seats } from '../../db/schema/seats.js';
import { starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { formatCode, generateCode, normalizeCode } from '../seats/codes.js';
import { getSeat, lockEvent, requireHost } from '../seats/records.js';
import { getRequiredSeconds, type HostedEventRow } from '../seats/timing.js';
import { selectUserSummary } from '../users/summary.js';
import type { Certificate } from './schemas.js';
import { requireSession } from './service.js';

const CODE_PREFIX = 'FL';
const CODE_LENGTH_WITH_PREFIX = 10;

export const certificateNotifications = {
  issued: { type: 'events.certificateIssued', category: 'bookings' },
} satisfies Record<string, NotificationKind>;

async function issueCertificate(context: AppContext, session: HostedEventRow, userId: string) {
  const seat = await getSeat(context, session.id, userId);
  const attendedSeconds = seat.attendedSeconds ?? 0;
  const requiredSeconds = getRequiredSeconds(session);
  if (attendedSeconds < requiredSeconds) {
    throw new AppError(
      409,
      'attendance_too_low',
      `attendedSeconds ${attendedSeconds} of user ${userId} is below requiredSeconds ${requiredSeconds}`,
    );
  }
  const [certificate] = await context.db
    .insert(certificates)
    .values({ seatId: seat.id, code: generateCode() })
    .onConflictDoNothing({ target: certificates.seatId })
    .returning();
  if (!certificate) return;
  await notifyUsers(context, [userId], {
    kind: certificateNotifications.issued,
    actorId: session.starId,
    params: { title: session.title },
    path: `/certificates/${certificate.id}`,
  });
}

/** Issues all of the certificates or none. A learner who has one keeps it. */
export async function passLearners(
  context: AppContext,
  hostId: string,
  sessionId: string,
  userIds: string[],
): Promise<void> {
  await runTransaction(context, async (context) => {
    const session = requireSession(requireHost(await lockEvent(context, sessionId), hostId));
    if (session.status !== 'ended') {
      throw new AppError(
        409,
        'session_not_ended',
        `Learning session ${sessionId} is ${session.status}`,
      );
    }
    for (const userId of userIds) await issueCertificate(context, session, userId);
  });
}

function selectCertificates({ db }: AppContext) {
  return db
    .select({
      certificate: certificates,
      session: hostedEvents,
      field: starProfiles.field,
      learner: selectUserSummary(seats.userId),
      star: selectUserSummary(hostedEvents.starId),
      attendedSeconds: seats.attendedSeconds,
    })
    .from(certificates)
    .innerJoin(seats, eq(seats.id, certificates.seatId))
    .innerJoin(hostedEvents, eq(hostedEvents.id, seats.eventId))
    .innerJoin(starProfiles, eq(starProfiles.userId, hostedEvents.starId));
}

type CertificateRow = Awaited<ReturnType<typeof selectCertificates>>[number];

function toCertificate(
  context: AppContext,
  { certificate, session, ...row }: CertificateRow,
): Certificate {
  const code = `${CODE_PREFIX}-${formatCode(certificate.code)}`;
  return {
    ...session,
    ...certificate,
    ...row,
    code,
    verificationUrl: new URL(`/verify?code=${code}`, context.config.PUBLIC_URL).href,
    sessionId: session.id,
    attendedSeconds: row.attendedSeconds ?? 0,
  };
}

export async function listCertificates(context: AppContext, userId: string, query: PageQuery) {
  const keyset = buildKeyset(query, certificates.issuedAt, certificates.id);
  const rows = await selectCertificates(context)
    .where(and(eq(seats.userId, userId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toCertificate(context, row)),
    query,
    (certificate) => certificate.issuedAt,
  );
}

export async function getCertificate(context: AppContext, userId: string, certificateId: string) {
  const [row] = await selectCertificates(context).where(
    and(eq(certificates.id, certificateId), eq(seats.userId, userId)),
  );
  return toCertificate(context, requireFound(row, `Certificate ${certificateId}`));
}

/** The prefix is optional. A learner who has asked for deletion is no longer named in public. */
export async function findCertificateByCode(context: AppContext, input: string) {
  const text = normalizeCode(input);
  const hasPrefix =
    text.length === CODE_LENGTH_WITH_PREFIX && text.startsWith(normalizeCode(CODE_PREFIX));
  const code = hasPrefix ? text.slice(CODE_PREFIX.length) : text;
  const [row] = await selectCertificates(context)
    .innerJoin(users, eq(users.id, seats.userId))
    .where(and(eq(certificates.code, code), isNull(users.deletionRequestedAt)));
  return row && toCertificate(context, row);
}
