import { anyOf, CLAUSE_END, CLAUSE_START, notAfter, notBefore } from './pattern.js';

export const INSULT_NOUN =
  anyOf(`idiots?, morons?, imbeciles?, losers?, cretins?, dimwits?, halfwits?, nitwits?, scum, scumbags?, assholes?, arseholes?,
  bastards?, bitch(?:es)?, cunts?, twats?, wankers?, pricks?, dickheads?, dumbass(?:es)?, jackass(?:es)?, douche(?:bag)?s?, sluts?, whores?, skanks?,
  hoes?, thots?, tossers?, bellends?, knobheads?, shitheads?, dipshits?, fuckers?, motherfuckers?, fuckwits?, lowlifes?, degenerates?, incels?, perverts?, pedos?, fatso, fatty`);
export const PEJORATIVE_NOUN =
  anyOf(`trash, garbage, rubbish, joke, clowns?, fools?, freaks?, creeps?, weirdos?, frauds?, liars?, cowards?, failures?, disgrace,
  embarrassment, disappointment, waste, mistake, pigs?, cows?, rats?, snakes?, whales?, donkeys?, apes?, monkeys?, parasites?, vermin, cockroach(?:es)?,
  leech(?:es)?, hags?, hacks?, brats?, jerks?, muppets?, dick, shit, crap, filth, vomit, burden, psychos?, flop, wannabe, sellout, disease, plague, savages, terrorists`);
export const PEJORATIVE_ADJECTIVE =
  anyOf(`stupid(?:est)?, dumb(?:est)?, ugly, ugliest, fat, useless, worthless, pathetic, talentless, brainless, braindead, clueless, hopeless,
  disgusting, hideous, repulsive, revolting, gross, vile, annoying, irrelevant, insufferable, unbearable, obnoxious, ignorant, delusional, incompetent, idiotic,
  moronic, lame, trashy, shitty, crappy, awful, terrible, horrible, worst, cringey?, embarrassing, fake, desperate, lazy, boring, unlovable, spineless, inferior, subhuman, overrated`);

const MODIFIERS = `(?:${anyOf('an?, the, such, so, just, really, fucking, absolute, complete, total, little, big, all, nothing but, still, very, too, honestly, literally')}\\s){0,3}`;
const NOT_DENIED = notAfter('think, if, say, says, said, mean, feel like');

/** Direct insults. They only warn, and unlike the classifier they can name the words. */
export const INSULT_PHRASES = [
  `${NOT_DENIED}${anyOf('you are, your, you, he is, she is, they are')} ${MODIFIERS}(?:${PEJORATIVE_ADJECTIVE} )?${INSULT_NOUN}`,
  `${NOT_DENIED}you ${anyOf('are, look, sound')} ${MODIFIERS}(?:${PEJORATIVE_ADJECTIVE}|${PEJORATIVE_NOUN})${notBefore('good, talented, for, at making me')}`,
  `your ${anyOf('voice, face, singing, acting, music, cooking, career, life, opinion, art')} is ${MODIFIERS}(?:${PEJORATIVE_ADJECTIVE}|${PEJORATIVE_NOUN})`,
  anyOf(
    '(?:fuck|screw) (?:you|off|yourself), piss off, stfu, gtfo, shut the (?:fuck|hell) up, go to hell, piece of shit, eat shit',
  ),
  `${CLAUSE_START}${INSULT_NOUN}${CLAUSE_END}`,
];
