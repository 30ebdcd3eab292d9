import { createHmac, timingSafeEqual } from 'node:crypto';

export function createSignature(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

export function isSignatureValid(secret: string, value: string, signature: string): boolean {
  const expected = Buffer.from(createSignature(secret, value));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
