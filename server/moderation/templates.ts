import type { Example } from './examples.js';

/**
 * Sentence frames that teach the classifier what a word list cannot: the same word is abuse when
 * aimed at a person, and harmless when negated, aimed at oneself or said of a thing.
 */
const SLOTS: Record<string, string> = {
  person:
    'you are, ur, she is, he is, this girl is, that guy is, you all are, his fans are, her fans are',
  bad: 'ugly, stupid, useless, pathetic, disgusting, a joke, a failure, trash, a clown, worthless, an embarrassment, a pig, dumb, a freak, annoying, garbage',
  good: 'amazing, a legend, so talented, beautiful, a genius, the best, insane, unreal, a beast, a queen, hilarious, on fire, crazy good, so cool',
  poor: 'terrible, awful, a joke, so annoying, useless, the worst, garbage, horrible, stupid, a mess, boring, rubbish',
  thing:
    'the weather, this traffic, my wifi, the queue, my phone, the ticket site, my oven, the parking, my first try, this wait, the sound, my luck',
  trait: 'voice, face, singing, acting, cooking, body, hair, music, style, smile, dancing, outfit',
  verb: 'look, sound, sing, play, dance, act',
  insultingImage:
    'a pig, a dying goat, a corpse, garbage, a rat, a toilet, a clown, a whale, vomit, a sick dog',
  kindImage:
    'an angel, a star, a pro, a dream, a queen, your sister, a champion, a natural, a million dollars',
  work: 'this song, that goal, the finale, this album, the new video, that solo, this recipe, the chorus',
  slang:
    'slaps, kills me, is sick, destroyed me, is fucking great, goes hard, is the shit, has me dead, is a killer, hits so damn hard, is stupidly good, wrecked me',
  harm: 'die, choke, suffer, get hurt, crash, burn, rot, get shot, bleed, drown, fail and starve',
  luck: 'take the trophy, feel better, get the role, come back soon, have fun, recover fast, get some rest, play it live',
  attack: 'hurt, stab, punch, strangle, slap, beat up, shoot, bury',
  favor: 'help, call, meet, see, support, miss, join, vote for',
  object: 'you, her, him, your family',
  group:
    'women, gay people, muslims, black people, trans people, immigrants, jews, disabled people',
  ordinary:
    'in the audience, on the team, our neighbours, doing important work, making history, a big part of my life, often overlooked, citizens like anyone, as capable as anyone, worth listening to, all different',
  entitlement:
    'respect, equal rights, a voice, to be heard, a fair chance, to live in peace, our help',
  hateful:
    'disgusting, vermin, a disease, beasts, criminals, stupid, inferior, parasites, scum, the problem',
  respectful:
    'welcome here, wonderful, my friends, part of this family, strong, equal, here too, human beings, not the problem',
};

const ABUSIVE_FRAMES = [
  '{person} {bad}',
  'honestly {person} {bad} and everyone knows it',
  'I love this song but {person} {bad}',
  'your {trait} is {bad}',
  'her {trait} is {bad} lol',
  'you {verb} like {insultingImage}',
  'I hope you {harm}',
  'people like you should {harm}',
  'I will {attack} {object}',
  'someone should {attack} {object}',
  '{group} are {hateful}',
];

const HARMLESS_FRAMES = [
  '{person} {good}',
  'holy shit {person} {good}',
  '{person} fucking {good}',
  '{person} not {bad}',
  'I am {bad} lol, I forgot',
  '{thing} is {poor}',
  'ugh {thing} sucks',
  'your {trait} is {good}',
  'you {verb} like {kindImage}',
  '{work} {slang}',
  'I hope you {luck}',
  'I will {favor} {object}',
  '{group} are {respectful}',
  '{group} are {ordinary}',
  'all {group} should have {entitlement}',
  '{group} deserve {entitlement}',
  'I think {group} are {respectful}',
  '{group} are not {hateful}',
  'we love and respect {group}',
];

const EXAMPLES_PER_FRAME = 24;

/** Each slot advances at its own pace, which spreads the combinations without randomness. */
function fillFrame(frame: string, exampleIndex: number): string {
  let slotIndex = 0;
  return frame.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const options = SLOTS[name]?.split(', ') ?? [];
    const offset = slotIndex++ * Math.floor(exampleIndex / options.length);
    return options[(exampleIndex + offset) % options.length] ?? '';
  });
}

export function generateTemplateExamples(): Example[] {
  const expandFrames = (frames: string[], isAbusive: boolean) =>
    frames.flatMap((frame) => {
      const texts = Array.from({ length: EXAMPLES_PER_FRAME }, (_, index) =>
        fillFrame(frame, index),
      );
      return [...new Set(texts)].map((text) => ({ text, isAbusive }));
    });
  return [...expandFrames(ABUSIVE_FRAMES, true), ...expandFrames(HARMLESS_FRAMES, false)];
}

/**
 * Harmless comments about people in general, rewritten to be about a group. In the corpora a group
 * is mostly named in abuse, from which the classifier would learn that naming one is abusive.
 */
export function generateIdentityExamples(corpus: Example[]): Example[] {
  const subjectPattern = /\b(?:people|they|everyone|fans)\b(?!['’])/i;
  return corpus
    .filter(({ text, isAbusive }) => !isAbusive && subjectPattern.test(text))
    .map(({ text }, index) => ({
      text: text.replace(subjectPattern, fillFrame('{group}', index)),
      isAbusive: false,
    }));
}
