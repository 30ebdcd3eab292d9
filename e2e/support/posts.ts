import { devApi } from './api';
import { createAccount } from './fixtures';

/** An approved post titled "Backstage pass" at $2.99, by a new star. Returns its id. */
export async function createPaidPost(): Promise<string> {
  const star = await createAccount('star', 'Mara Quill');
  return (await devApi.post('/dev/paid-posts', { starId: star.id, title: 'Backstage pass' })).id;
}
