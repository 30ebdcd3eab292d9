import { sendRequest } from '@/api/client';
import type { SignInResult } from '@/api/generated/api.schemas';
import { requestCode, verifyCode } from '@/api/generated/auth';

export const TEST_LOGINS = [
  { email: 'fan@footlight.test', name: 'Niamh, a fan' },
  { email: 'fan2@footlight.test', name: 'Tomas, a fan' },
  { email: 'star@footlight.test', name: 'Lena, a star' },
  { email: 'applicant@footlight.test', name: 'Noor, an applicant' },
  { email: 'staff@footlight.test', name: 'Jo, staff' },
  { email: 'staff2@footlight.test', name: 'Marek, staff' },
];

/** The real code flow, with the code read from the dev server's outbox. */
export async function signInWithOutbox(identifier: string): Promise<SignInResult> {
  await sendRequest({ method: 'DELETE', url: '/dev/sign-in-limits', params: { identifier } });
  await requestCode({ identifier });
  const [message] = await sendRequest<{ body: string }[]>({
    url: '/dev/outbox',
    params: { recipient: identifier },
  });
  return verifyCode({ identifier, code: message?.body.match(/\d{6}/)?.[0] ?? '' });
}
