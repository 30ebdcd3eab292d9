import {
  test as baseTest,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createApiClient, devApi, type ApiClient } from './api';
import { API_PORT, CONTEXT_OPTIONS } from './environment';

export { expect };

type Role = 'fan' | 'star' | 'applicant' | 'staff';

export interface Account {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

export interface Person extends Account {
  page: Page;
}

/** A new session for an existing account, such as the seeded `fan@footlight.test`. */
export async function signInAccount(email: string): Promise<Account> {
  const { token, userId } = await devApi.post('/dev/sessions', { email });
  return { id: userId, email, token, api: createApiClient(token) };
}

/** A new account without a browser. `portrait` names a file of `server/dev/art`. */
export async function createAccount(
  role: Role,
  displayName: string,
  portrait?: string,
): Promise<Account> {
  return signInAccount((await devApi.post('/dev/users', { role, displayName, portrait })).email);
}

/** Each device is its own browser context. */
class Devices {
  readonly contexts: BrowserContext[] = [];
  readonly pageErrors: string[] = [];

  constructor(private readonly browser: Browser) {}

  async openSignedOut(
    path = '/',
    options?: BrowserContextOptions,
    storage: Record<string, string> = {},
  ): Promise<Page> {
    const entries = Object.entries({ ...storage, 'footlight.apiPort': String(API_PORT) });
    const origins = [
      {
        origin: CONTEXT_OPTIONS.baseURL,
        localStorage: entries.map(([name, value]) => ({ name, value })),
      },
    ];
    const context = await this.browser.newContext({
      ...CONTEXT_OPTIONS,
      storageState: { cookies: [], origins },
      ...options,
    });
    this.contexts.push(context);
    const page = await context.newPage();
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
    await page.goto(path);
    return page;
  }

  /** Opens `path` as `account`, or as the account with that email address. */
  async open(
    accountOrEmail: Account | string,
    path = '/',
    options?: BrowserContextOptions,
  ): Promise<Person> {
    const account =
      typeof accountOrEmail === 'string' ? await signInAccount(accountOrEmail) : accountOrEmail;
    const storedAccount = JSON.stringify({
      state: { account: await account.api.get('/me') },
      version: 0,
    });
    return {
      ...account,
      page: await this.openSignedOut(path, options, {
        'footlight.token': account.token,
        account: storedAccount,
      }),
    };
  }
}

/** An uncaught error in any page fails the test. */
export const test = baseTest.extend<{ devices: Devices }>({
  async devices({ browser }, runTest) {
    const devices = new Devices(browser);
    await runTest(devices);
    await Promise.all(devices.contexts.map((context) => context.close()));
    expect(devices.pageErrors).toEqual([]);
  },
});
