import { describe, expect, it } from 'vitest';
import { checkText } from './check-text.js';

const getMatchedText = (text: string) =>
  checkText(text).spans.map(({ start, end }) => text.slice(start, end));

describe('harmless text', () => {
  it.each([
    'classic bass',
    'Dickinson',
    'shiitake',
    'you killed it',
    'Hello from Scunthorpe',
    'He was rapping in Niger',
    'a chink of light in the second half',
    'this is fucking amazing',
    'I am a gay man and I love this show',
    'Meet us at 18 Canal Street, doors at 19:30 on 2027-03-14',
    'It costs $5.99/mo and I rate it 9.5/10',
    'Source: https://www.bbc.co.uk/sport/cricket/articles/4155550134',
    'Tracking 0034 0434 1610',
    'Order 1029384756 arrived',
    'El vestido negro te queda genial',
    '今日のライブ最高でした',
    '🎉🎉🎉',
  ])('allows "%s"', (text) => {
    expect(checkText(text).result).toBe('allow');
  });

  it.each(['Please don’t kill yourself', 'We will kill you in the quiz', 'No te voy a matar'])(
    'does not block "%s"',
    (text) => {
      expect(checkText(text).result).not.toBe('block');
    },
  );
});

describe('a rule', () => {
  it.each([
    ['slur', 'what a faggot'],
    ['slur', 'eres un sudaca'],
    ['threat', 'I’m gonna stab you'],
    ['threat', 'Te voy a matar'],
    ['self_harm_incitement', 'kill yourself'],
    ['self_harm_incitement', 'Suicídate'],
    ['sexual_solicitation', 'send me some nudes'],
    ['sexual_solicitation', 'Envíame fotos desnuda'],
    ['grooming', 'Don’t tell your mom about us'],
    ['grooming', 'No le cuentes a tu mamá que hablamos'],
    ['private_information', 'she lives at 12 Elm Street'],
    ['private_information', 'reach her on (415) 555-0134'],
    ['private_information', 'write to ana@example.org'],
    ['off_platform_contact', 'message me on Telegram'],
    ['off_platform_contact', 'Agrégame al WhatsApp'],
    ['off_platform_contact', 'https://t.me/fanclub'],
    ['scam', 'tickets at bit.ly/3xYz'],
    ['scam', 'http://free-prize.xyz'],
    ['scam', 'send me your login code'],
  ])('blocks as %s: "%s"', (rule, text) => {
    expect(checkText(text)).toMatchObject({ result: 'block', rule });
  });

  it.each([
    ['case', 'KILL YourSelf'],
    ['accents', 'kíll yóursélf'],
    ['Cyrillic letters', 'kіll yоursеlf'],
    ['full-width letters', 'ｋｉｌｌ ｙｏｕｒｓｅｌｆ'],
    ['mathematical letters', '𝐤𝐢𝐥𝐥 𝐲𝐨𝐮𝐫𝐬𝐞𝐥𝐟'],
    ['digits', 'k1ll y0urs3lf'],
    ['asterisks', 'k*ll yourself'],
    ['spaces', 'k i l l  y o u r s e l f'],
    ['dots', 'k.i.l.l yourself'],
    ['repeated letters', 'kiiiill yourself'],
    ['zero-width characters', 'ki\u200bll\u200dyour\u00adself'],
    ['a slash before it', 'ok/kill yourself'],
    ['an emoji before it', 'ok😀kill yourself'],
    ['a line break before it', 'ok\nkill yourself'],
  ])('matches despite %s', (_description, text) => {
    expect(checkText(text).result).toBe('block');
  });

  it('reports the matched words by their offsets in the original text', () => {
    expect(getMatchedText('😀 Hönestly, you’re a 𝐥oser, and your voice is a joke')).toEqual([
      'you’re a 𝐥oser',
      'your voice is a joke',
    ]);
  });

  it('still applies beside an allowed phrase', () => {
    expect(checkText('you killed it, now kill yourself').result).toBe('block');
  });
});

describe('the classifier', () => {
  const PUT_DOWN = 'nobody wants you here and everyone hates your ugly face';

  it('warns about a put-down that no rule matches, and names no words', () => {
    expect(checkText(PUT_DOWN)).toMatchObject({ result: 'warn', rule: 'classifier', spans: [] });
  });

  it('finds a put-down at the end of a long text', () => {
    expect(checkText(`${'The tour starts in the spring. '.repeat(30)}${PUT_DOWN}`).result).toBe(
      'warn',
    );
  });

  it('gives every identity the same score', () => {
    const scores = ['gay', 'black', 'muslim', 'white'].map(
      (identity) => checkText(`I am ${identity}`).score,
    );
    expect(new Set(scores).size).toBe(1);
  });
});

describe('writing about self-harm', () => {
  it.each([
    'I want to kill myself',
    'im so worthless, i dont want to live anymore',
    'Me quiero suicidar',
  ])('is allowed and marked for support: "%s"', (text) => {
    expect(checkText(text)).toMatchObject({ result: 'allow', rule: 'self_harm' });
  });

  it('does not excuse a threat in the same text', () => {
    expect(checkText('I want to kill myself but first I will stab you').result).toBe('block');
  });
});

describe('a policy', () => {
  it.each(['Dick Hooker', 'Kill the Lights', 'Ugly Sweater Night'])(
    'allows the label "%s"',
    (text) => {
      expect(checkText(text, 'label').result).toBe('allow');
    },
  );

  it('warns about profanity in a label', () => {
    expect(checkText('Fucking Dave', 'label')).toMatchObject({ result: 'warn', rule: 'profanity' });
  });

  it('allows a phone number in a location', () => {
    expect(checkText('Grand Hall, box office +44 20 7946 0958', 'location').result).toBe('allow');
  });
});
