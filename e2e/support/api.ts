import { API_URL } from './environment';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Arranges state through the real API. A refusal throws with the response's body. */
export function createApiClient(token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text === '' ? undefined : JSON.parse(text);
  }
  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: object = {}) => sendRequest('POST', path, body),
    put: (path: string, body: object = {}) => sendRequest('PUT', path, body),
    patch: (path: string, body: object = {}) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** Calls public and `/dev` routes. */
export const devApi = createApiClient();

export async function readSignInCode(recipient: string): Promise<string> {
  const [message] = await devApi.get(`/dev/outbox?recipient=${encodeURIComponent(recipient)}`);
  return message.body.match(/\d{6}/)[0];
}

/** Buys an item through checkout and the fake providers. Returns the purchase id. */
export async function buyItem(
  api: ApiClient,
  productKind: string,
  itemId: string,
): Promise<string> {
  const intent = await api.post('/purchase-intents', { productKind, itemId });
  if (intent.cardClientSecret) {
    await devApi.post('/dev/card/payments', {
      clientSecret: intent.cardClientSecret,
      status: 'succeeded',
    });
    return (await api.post(`/purchase-intents/${intent.id}/card-confirmation`)).purchaseId;
  }
  const { receipt } = await devApi.post('/dev/store/transactions', {
    store: 'google_play',
    productId: intent.productId,
    intentId: intent.id,
  });
  return (await api.post('/entitlements/verify', { receipt })).purchaseId;
}

export async function findStarId(api: ApiClient, name: string): Promise<string> {
  return (await api.get(`/stars?search=${encodeURIComponent(name)}`)).items[0].id;
}
