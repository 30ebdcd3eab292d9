import { parseMoney } from '../moneyInput';

describe('parseMoney', () => {
  it.each([
    ['45', 4500],
    [' $45.5 ', 4550],
    ['32,50', 3250],
    ['.99', 99],
    ['1,250', 125_000],
    ['$1,250.50', 125_050],
    ['1.250,5 €', 125_050],
    ['1 250', 125_000],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseMoney(text)).toBe(expectedCents);
  });

  it.each(['', '.', '-5', '1e3', '0.125', '12.34.56', 'ten'])('refuses %j', (text) => {
    expect(parseMoney(text)).toBeUndefined();
  });
});
