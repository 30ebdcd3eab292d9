import { describe, expect, it } from 'vitest';
import { addMilliseconds } from '../../lib/time.js';
import { assertBidAmount, getEndAfterBid } from './rules.js';

const ENDS_AT = new Date('2027-03-01T20:00:00Z');
const TERMS = { startPriceCents: 100_000, minStepCents: 50_000, currentBidCents: 500_000 };

describe('auction rules', () => {
  it.each([
    { remainingMs: 120_001, expectedExtensionMs: 0 },
    { remainingMs: 120_000, expectedExtensionMs: 120_000 },
    { remainingMs: 1, expectedExtensionMs: 120_000 },
  ])('adds $expectedExtensionMs ms with $remainingMs ms left', (row) => {
    const endsAt = getEndAfterBid(ENDS_AT, addMilliseconds(ENDS_AT, -row.remainingMs));

    expect(endsAt).toEqual(addMilliseconds(ENDS_AT, row.expectedExtensionMs));
  });

  it.each([550_000, 5_500_000])('accepts amountCents %i', (amountCents) => {
    expect(() => assertBidAmount(TERMS, amountCents)).not.toThrow();
  });

  it.each([
    [549_999, 'is below minimumCents 550000'],
    [5_500_001, 'is above maximumCents 5500000'],
  ])('refuses amountCents %i', (amountCents, message) => {
    expect(() => assertBidAmount(TERMS, amountCents)).toThrow(message);
  });

  it('takes the start price as the minimum of the first bid', () => {
    expect(() => assertBidAmount({ ...TERMS, currentBidCents: null }, 99_999)).toThrow(
      'minimumCents 100000',
    );
  });
});
