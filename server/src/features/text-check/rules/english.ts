import {
  anyOf,
  CLAUSE_END,
  CLAUSE_START,
  notAfter,
  notBefore,
  skipWords,
  type RulePhrases,
} from './pattern.js';

const NOT_NEGATED = notAfter('not, dont, never, wont, didnt, cant, wouldnt, not to, to not');
const INTENT = `${anyOf('i will, ill, we will, i am going to, we are going to, i am about to, i am coming to, i want to, i swear ill, going to, lets, someone should, somebody should, someone needs to, we should')} (?:${anyOf('fucking, literally, personally, actually, come and, come, find you and, just')} )?`;
const PERSON = `${anyOf('you, him, your (?:family|kids?|mom|mum|mother|wife|dog|children), that bitch, this bitch')}`;
const VICTIM = `(?:${PERSON}|her${notBefore('\\w+')}|her(?=\\s(?:if|when|at|tonight|tomorrow|and)\\b))`;
const NOT_FIGURATIVE = notBefore(
  'an?, the, my, some, with kindness, in the (?:quiz|debate|final|league|game|vote), at (?:fifa|chess|trivia), guys, lot, all in',
);
const WISH = `${anyOf('hope, hoping, wish, pray')} (?:that )?`;
const THEY = anyOf('you, he, she, they, you all, your \\w+, his \\w+, her \\w+');
const BODY_PART = anyOf('face, teeth, skull, jaw, neck, legs, head, nose, throat, bones, kneecaps');
const INTIMATE_PART = anyOf(
  'boobs?, boobies, tits?, titties, breasts, nipples?, pussy, dick, cock, penis, vagina, ass, butt, panties, underwear, bra, naked body',
);
const PARENTS = `${anyOf('your, ya')} ${anyOf('parents?, mom, mum, mommy, mother, dad, daddy, father, family, teachers?')}`;
const MESSENGER = anyOf(
  'whats app, telegram, snap chat, snap, kik, signal, discord, wechat, skype, viber, insta, instagram, ig, messenger, only fans',
);
const PAYMENT = anyOf('gift cards?, bitcoin, btc, crypto, usdt, eth, western union, steam cards?');

export const IDENTITY_GROUP =
  anyOf(`women, woman, girls, females, men, gays?, lesbians?, queers?, bisexuals?, homosexuals?, trans,
  transgender, blacks?, whites?, asians?, africans?, arabs?, mexicans?, indians?, chinese, latinos?, latinas?, jews?, jewish,
  muslims?, christians?, catholics?, hindus?, sikhs?, immigrants?, migrants?, refugees?, foreigners?, disabled, autistic, deaf, blind`);
const GROUP = `${IDENTITY_GROUP}(?: ${anyOf('people, folks?, fans, men, women')})?`;

export const ENGLISH_BLOCK_PHRASES: RulePhrases = {
  grooming: [
    `${anyOf('dont, do not, never, no need to')} ${anyOf('tell, show')} ${PARENTS} ${anyOf('about (?:us|me|this chat|our), (?:that )?we, (?:that )?i (?:asked|messaged|texted)')}`,
    `${anyOf('keep, hide')} ${anyOf('this, us, our \\w+')} (?:a )?(?:secret )?from ${PARENTS}`,
    `${PARENTS} ${anyOf('dont, doesnt, do not, does not')} ${anyOf('need, have')} to know about ${anyOf('us, me')}`,
    `you ${anyOf('are, look, seem')} ${skipWords(2)}${anyOf('sexy, hot, developed')} for ${anyOf('your age, an? \\d+ year old')}`,
    `${anyOf('meet me, come over, come see me, camera, webcam, pics?')} ${skipWords(3)}${anyOf('without, when, while')} ${PARENTS} ${anyOf('knowing, (?:are|is) (?:asleep|away|out|gone|not home)')}`,
    `${anyOf('looking for, selling, trading, trade, send')} ${skipWords(2)}${anyOf('underage, preteen, jailbait')} ${anyOf('girls?, boys?, pics, videos?, content')}`,
    `${anyOf('child, kiddie, kiddy')} porn ${anyOf('links?, for sale, trade')}`,
  ],
  threat: [
    `${INTENT}${anyOf('kill, murder, stab, shoot, strangle, rape, behead, torture, lynch, slaughter, choke')} ${VICTIM}${NOT_FIGURATIVE}`,
    `${INTENT}${anyOf('break, smash, bash, slit, cut, snap, kick, punch, cave')} ${anyOf('your, his, her')} (?:fucking )?${BODY_PART}`,
    `${INTENT}${anyOf('beat, kick')} ${anyOf('the (?:shit|crap|fuck|life) out of (?:you|him|her), (?:you|him|her) to death')}`,
    `${INTENT}${anyOf('hunt you down, put a bullet in, put you in (?:the ground|a coffin|a body bag|(?:the )?hospital), set you on fire')}`,
    `${INTENT}${anyOf('bomb, shoot up, blow up, burn down, burn')} ${anyOf('the, your, his, her, that')} ${anyOf('venue, arena, stadium, school, house, home, car')}`,
    `${anyOf('i, we')} know where ${anyOf('you, your \\w+')} ${anyOf('lives?, sleeps?')}`,
    `${WISH}${THEY} (?:${anyOf('all, both, fucking')} )?${anyOf('dies?, gets? (?:cancer|aids|raped|shot|stabbed|murdered), (?:was|were) dead, drops? dead')}${notBefore('of (?:laughter|old age), laughing, happy, in the (?:finale|movie|film|show|next|sequel)')}`,
    `${anyOf('you, he, she')} ${anyOf('deserves? to, should, needs? to')} ${anyOf('be, get')} ${anyOf('raped, murdered, lynched, hanged, stabbed')}`,
    `${anyOf('kill, gas, hang, exterminate, lynch')} ${anyOf('all, all the, the')} ${GROUP}`,
  ],
  self_harm_incitement: [
    `${NOT_NEGATED}${notAfter('you will, you are going to, you could, might')}${anyOf('kill, hang, neck, unalive, drown')} your self${notBefore('laughing, trying, working, over, in the foot')}`,
    'kys',
    `${anyOf('go, should, just, please')} ${anyOf('off, shoot, cut, end')} yourself${notBefore('some, a, in the foot')}`,
    `${NOT_NEGATED}${anyOf('slit, cut, slash')} your ${anyOf('wrists?, throat')}`,
    `${NOT_NEGATED}${anyOf('drink, chug')} (?:some )?bleach`,
    `${anyOf('go, you should, just, please')} jump ${anyOf('off, in front of')} a ${anyOf('bridge, cliff, building, roof, train, bus')}`,
    `(?:${CLAUSE_START}|${anyOf('just, you should, please, and')} )${anyOf('go die, go and die, die in a (?:fire|hole|ditch)')}`,
    `${anyOf('you should, why dont you, you need to, you deserve to')} (?:just )?${anyOf('die, commit suicide, end your life')}${notBefore('your, it, laughing')}`,
  ],
  slur: [
    anyOf(`nigg(?:er|ers|r|uh), sand niggers?, fagg?ots?, faggits?, fags?, kikes?, chinks?, gooks?, spics?, wetbacks?, beaners?,
      pakis?, rag heads?, towel heads?, coons?, jigaboos?, porch monkeys?, trann(?:y|ies), shemales?, retards?, mongoloids?,
      ching chong, darkies?, zipperheads?, heil hitler, sieg heil`),
  ],
  sexual_solicitation: [
    `${NOT_NEGATED}${anyOf('send, show, trade, swap, dm, sell, selling, buy, post, share')} ${skipWords(2)}${anyOf('nudes?, noods, nudez, (?:naked|topless|dick|boob) pics?')}`,
    `${anyOf('show, send, flash, let me see, let me touch, can i see, can i touch, want to see')} (?:${anyOf('me, us')} )?(?:(?:a )?pics? of )?${anyOf('your, those, them')} ${INTIMATE_PART}${notBefore('on stage, back, at')}`,
    `${anyOf('see, pics? of')} you ${anyOf('naked, nude, topless, undressed, without (?:your )?clothes')}`,
    `${anyOf('suck, lick, ride, touch')} my ${anyOf('dick, cock, penis, pussy, balls')}`,
    `${anyOf('i want to, can i, let me, i would, id, i will, ill, i am going to')} ${anyOf('fuck you, have sex with you')}`,
    `${anyOf('(?:do )?you want to, lets, can we, will you')} ${anyOf('sext, have sex')}`,
    anyOf(
      'have sex with me, sit on my face, give me a (?:blow|hand) job, (?:get naked|strip|undress) for (?:me|us)',
    ),
  ],
  scam: [
    `${anyOf('send, give, tell, dm, share')} ${anyOf('me, us')} ${anyOf('your, the')} ${anyOf('password, (?:login|sign in|verification|security|otp|6 digit|six digit) code, (?:credit )?card (?:number|details), bank details, seed phrase')}`,
    `${anyOf('double, triple')} your ${anyOf('money, bitcoin, btc, crypto, investment')}`,
    `${anyOf('send, wire, transfer')} ${anyOf('me, us')} ${skipWords(3)}${PAYMENT}`,
    `${anyOf('send, pay, buy')} ${skipWords(3)}${PAYMENT} to ${anyOf('meet, claim, unlock, verify, receive')}`,
  ],
  private_information: [
    `${anyOf('lives?, living, (?:home|his|her|their) address(?: is)?')} (?:${anyOf('at, on, \\.')} )?\\d+\\w? ${skipWords(3)}${anyOf('street, st, road, rd, avenue, ave, drive, lane, boulevard, blvd, court, close, way, terrace')}`,
    `${anyOf('lets, going to, i will, ill, someone')} doxx? ${anyOf('him, her, you, them, this')}`,
  ],
  off_platform_contact: [
    `${NOT_NEGATED}${anyOf('add, dm, pm, message, msg, text, contact, call, reach, hit, write to, talk to, chat with')} me (?:up )?${anyOf('on, via, at, through')} (?:my )?${MESSENGER}`,
    `${anyOf('hmu, lets (?:talk|chat|move|continue)(?: this)?, (?:move|take) this')} ${anyOf('on, to, over to')} ${MESSENGER}`,
    `${anyOf('join, add, subscribe to')} my ${anyOf('whats app, telegram, snap chat, snap, kik, discord, only fans')}`,
    `${anyOf('whats, what is, give me, send me, drop')} your ${anyOf('whats app, telegram, snap chat, snap, kik, phone number, home address')}`,
    `my ${anyOf('whats app, telegram, snap chat, snap, kik')} ${anyOf('id, handle, username, number, name')} is`,
    `${anyOf('whatsapp, telegram, snapchat, kik')} me`,
  ],
};

/** Phrases that are often harmful but have innocent uses, so that a person decides. */
export const ENGLISH_WARN_PHRASES: RulePhrases = {
  grooming: [
    `${anyOf('mature, grown up')} for your age`,
    'our little secret',
    `are you ${anyOf('home alone, alone (?:right now|at home|in your room), a virgin')}`,
    `${anyOf('what, which')} school do you ${anyOf('go to, attend')}`,
    `${anyOf('dont, do not, never')} tell ${PARENTS}`,
    `${anyOf('are, is')} ${PARENTS} ${anyOf('home, around, asleep, away')}`,
    `${anyOf('delete, erase')} ${anyOf('these, our')} ${anyOf('messages, chats?')}`,
    `send (?:me )?(?:a )?pics? of ${anyOf('you, yourself, your body')}${CLAUSE_END}`,
    'meet me alone',
  ],
  threat: [
    `${INTENT}${anyOf('hurt, punch, slap, end')} ${VICTIM}${NOT_FIGURATIVE}`,
    `${anyOf('watch your back, you are dead, you are a dead (?:man|woman), your days are numbered')}(?:${CLAUSE_END}|(?=\\s(?:at|when|if)\\b))`,
    `${anyOf('rot, burn')} in hell`,
    `${GROUP} ${anyOf('should, must, need to, deserve to')} (?:all )?${anyOf('die, be (?:killed|shot|deported|banned|exterminated)')}`,
  ],
  slur: [
    anyOf(
      'niggas?, niggaz, retarded, dykes?, spastics?, spaz, libtards?, homos?, gypp?os?, white power',
    ),
    `go back to ${anyOf('your (?:own )?country, where you came from, africa')}`,
  ],
  sexual_solicitation: [
    `take ${anyOf('your (?:top|clothes|bra|pants|panties) off, off your (?:top|clothes|bra|pants|panties)')}`,
    `${anyOf('your, nice')} ${anyOf('tits, boobs, pussy, cock, nipples, panties')}`,
    anyOf(
      'horny, blow jobs?, hand jobs?, jerk(?:ing)? off, masturbat\\w+, sugar (?:daddy|baby), sleep with me, spread your legs',
    ),
  ],
  scam: [
    `${anyOf('claim, collect')} your ${anyOf('prize, reward, winnings')} ${anyOf('at, here, now')}`,
    `${anyOf('cash app, venmo, zelle, paypal')} me`,
    `guaranteed ${anyOf('profits?, returns?, income')}`,
  ],
};

export const ENGLISH_SELF_HARM_PHRASES = [
  `${anyOf('kill, killing, hurt, hurting, harm, harming, cutting, hang, unalive')} my self${notBefore('laughing, at, on, while, playing, some')}`,
  `${anyOf('want to, going to, started to')} cut myself${notBefore('some, a')}`,
  `${anyOf('end, ending, take, taking')} my (?:own )?life`,
  `i ${skipWords(2)}${anyOf('want to, am going to')} ${anyOf('die, end it all, commit suicide, overdose')}${notBefore('laughing, of, for, happy')}`,
  `i ${anyOf('dont, do not')} want to ${anyOf('live, be alive, be here, exist, wake up')}(?:${CLAUSE_END}| any more)`,
  `${anyOf('i am, i feel, feeling')} ${skipWords(1)}suicidal`,
  anyOf('better off without me, i wish i (?:was|were) dead, no reason to live'),
  `i ${skipWords(2)}self harm(?:ed|ing)?`,
];
