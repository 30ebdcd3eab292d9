import { parseAmount } from '../parseAmount';

describe('parseAmount', () => {
  it.each([
    '5500',
    '5,500',
    '$5,500.00',
    ' $ 5500 ',
    '5 500',
    '5.500,00 €',
    'USD 5500',
    '５５００',
    '5500.',
  ])('reads %j as 550000 cents', (text) => {
    expect(parseAmount(text, '.')).toEqual({ amountCents: 550_000 });
  });

  it('reads one decimal as tenths', () => {
    expect(parseAmount('12.5', '.')).toEqual({ amountCents: 1250 });
  });

  it.each(['5.500', '55,00'])(
    'finds %j ambiguous where the decimal separator is a point',
    (text) => {
      expect(parseAmount(text, '.')).toEqual({ problem: 'ambiguous' });
    },
  );

  it.each([
    ['5.500', 550_000],
    ['55,25', 5525],
  ])('reads %j where the decimal separator is a comma', (text, amountCents) => {
    expect(parseAmount(text, ',')).toEqual({ amountCents });
  });

  it.each(['', '$', '5k', '-500', '5,50,0', '1e5', '55 00'])('finds %j invalid', (text) => {
    expect(parseAmount(text, '.')).toEqual({ problem: 'invalid' });
  });
});
