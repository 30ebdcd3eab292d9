import { i18n } from '@/i18n';
import { createResultSchema, EMPTY_RESULT_VALUES } from '../console/resultForm';

const schema = createResultSchema(i18n.getFixedT('en', 'quizzes'), false);
const parseLink = (sourceUrl: string) =>
  schema.safeParse({ ...EMPTY_RESULT_VALUES, correctIndex: 0, sourceName: 'Report', sourceUrl });

describe('the source link of a result', () => {
  it.each([
    [' league.example/final ', 'https://league.example/final'],
    ['http://league.example/final', 'http://league.example/final'],
    ['', undefined],
  ])('reads "%s" as %s', (text, expectedUrl) => {
    expect(parseLink(text)).toMatchObject({ success: true, data: { sourceUrl: expectedUrl } });
  });

  it.each(['the scorecard', 'ftp://league.example/final'])('refuses "%s"', (text) => {
    expect(parseLink(text).error?.issues[0]?.path).toEqual(['sourceUrl']);
  });
});
