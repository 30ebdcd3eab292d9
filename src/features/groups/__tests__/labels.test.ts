import { getVotePercentages } from '../labels';

describe('getVotePercentages', () => {
  it.each([
    [4536, 3864, [54, 46]],
    [1, 7, [13, 87]],
    [3, 3, [50, 50]],
    [1001, 1000, [51, 49]],
    [1000, 1001, [49, 51]],
  ])('divides %i and %i votes into %j', (votesA, votesB, expected) => {
    expect(getVotePercentages(votesA, votesB)).toEqual(expected);
  });
});
