import { IDENTITY_GROUP } from '../rules/english.js';
import { INSULT_NOUN, PEJORATIVE_ADJECTIVE, PEJORATIVE_NOUN } from '../rules/insults.js';

/** Word stems by class. What the classifier learns of one word carries over to its class. */
const STEMS = {
  addressee: 'you your yours yourself yall ya eres te tu tus ti',
  speaker: 'i me my myself ill id ive yo soy mi',
  thirdPerson: 'he she him her his they them their',
  nobody: 'nobody none everyone everybody anyone nadie todos',
  negation:
    'not never dont isnt arent doesnt didnt aint cant wont couldnt shouldnt wouldnt wasnt no zero without nunca',
  swearing: 'fuck fucking fucked shit damn hell bloody freaking wtf ass arse piss goddamn af joder',
  pejorative: `suck stink reek smelly thick dense dull dummy dolt dunce buffoon numbskull airhead bimbo bonehead simpleton illiterate inbred
    braindamaged deranged demented lunatic nutjob sicko maniac unstable reject outcast misfit peasant pleb tool prat git plonker pillock numpty
    dweeb simp cuck virgin manchild crybaby snowflake wimp weakling sissy pansy wuss tramp slag harlot hooker bum junkie crackhead slob slug
    lard obese chubby flabby saggy bald wrinkled uglier fatter dumber fugly deformed botched grotesque gruesome ghastly unattractive repugnant
    despicable contemptible loathsome detestable miserable pitiful laughable shameful shameless disgraceful worse mediocre washed untalented
    unfunny unwanted unloved friendless meaningless pointless insignificant inept dreadful atrocious abysmal appalling lousy rotten putrid foul
    filthy nasty dirty greasy sleazy slimy creepy toxic bitter spoiled entitled arrogant hypocrite bigot traitor cheat crook thug criminal rapist
    groomer terrorist nazi witch troll goblin ogre gremlin creature pest nuisance stain abomination cripple lump excuse looser irritating
    phony poser tryhard selfish greedy immature childish defective ew eww yuck
    idiota imbecil estupido estupida inutil basura escoria pendejo pendeja gilipollas asqueroso asquerosa patetico patetica fracasado zorra puta
    puto mierda feo fea gordo gorda payaso cabron perdedor asco estorbo plaga ridicula ridiculo tarado baboso naco`,
  filth: `toilet sewer gutter bin dumpster landfill puke barf turd poop dung manure fart snot slime mold dirt mud corpse carcass roadkill
    tumor cancer virus maggot worm sewage ditch basement kennel cage zoo cave swamp brick plank doorknob`,
  animal:
    'dog horse goat sheep hippo elephant walrus toad frog gorilla chimp baboon mule hog swine piggy hyena weasel lizard insect animal mutt crow seal',
  harm: `kill killed die dying dead death murder stab shoot shot punch strangle hurt suffer bleed blood choke rot burn drown grave funeral coffin
    knife gun bullet rope noose pill poison bleach acid slap smack stomp beaten beating smash snap gut bury buried crash accident ambulance
    hospital injured starve torture perish fist weapon bomb hang lynch assault attack abort aborted miscarry suicide slit extinct wiped`,
  menace:
    'regret sorry afraid scared warned warning beware careful revenge consequence hunt stalk follow watching waiting outside address house door leak expose unless',
  contempt:
    'hate hated despise loathe detest disgust sicken repulse annoy bore embarrass embarrassed ashamed shame humiliate pity mock ruin fail failed disappointed avoid tolerate blame fault odian odio',
  dismissal:
    'shut quit leave delete disappear vanish retire away crawl stop begone scram resign kick ban deport deported callate largate vete',
  existence:
    'born birth exist existence existing alive breathe breathing oxygen air breed reproduce womb',
  intellect:
    'brain braincell iq cell smarter intelligence talent skill personality charisma friend future clue',
  body: 'face teeth nose forehead skin body leg lip mouth chest thigh belly chin ear eye head neck throat jaw skull bone feet hand weight mirror curve',
  family:
    'mom mum mother mommy mama dad father parent family wife husband kid child children daughter son baby sister',
  sexual: `sex sexual sexually sexy naked nude topless boob booby tit titty breast nipple cleavage pussy cock dick penis vagina porn porno anal horny
    aroused undress cum dildo orgasm erection boner butt booty jugs lewd kinky fetish naughty erotic moan lick grope fondle spank bang shag hookup
    dtf sext threesome stripper strip nsfw xxx explicit masturbate blowjob daddy seduce tetas culo desnuda desnudo follar`,
  intimate:
    'bed bedroom shower lap panties underwear bra lingerie thong bikini skirt clothes unbutton wearing hotel kiss touch taste knee cama ropa',
  secrecy:
    'secret secretly private privately alone sneak hide cutie sweetie sweetheart kiddo underage younger older mature',
  money:
    'money cash crypto bitcoin forex invest investment profit trader deposit wire fee earn rich prize giveaway click link cheap dm password bank guaranteed follower leaked dinero',
  praise: `love loved lovely amazing awesome great good best better beautiful brilliant incredible talented legend legendary genius perfect perfection
    proud gorgeous wonderful fantastic stunning thank congrat congratulations favorite favourite masterpiece banger iconic queen king adorable
    inspiring inspire angel hero star gift gem treasure sweet sweetest kind cute cool fun funny hilarious happy glad joy smile bless welcome
    respect enjoy excited epic superb excellent fabulous flawless magic magical unreal elite fire pro natural honey heaven goosebump chills
    wow yay hug heart dream win champion strong brave smart clever wise handsome pretty fresh delicious tasty catchy obsessed nailed slay slayed
    improve improved luck lucky care support appreciate grateful encanta encanto gracias mejor increible genial hermosa crack reina feliz`,
  topic: `song album track single chorus verse bridge riff solo bass bassline beat drop lyric tour gig concert show setlist encore ticket merch vinyl
    guitar drum remix playlist episode season scene film movie finale trailer character plot villain goal match game pitch wicket penalty
    recipe oven sauce dough cake pan garlic onion salt weather rain traffic wifi phone app queue stream quiz`,
};

const SUFFIX_PATTERNS = [/s$/, /es$/, /d$/, /ed$/, /ing$/, /ly$/];
const classesByStem = new Map(
  Object.entries(STEMS).flatMap(([name, stems]) =>
    stems.split(/\s+/).map((stem) => [stem, name] as const),
  ),
);
const CLASS_PATTERNS = Object.entries({
  identity: IDENTITY_GROUP,
  insult: INSULT_NOUN,
  pejorative: `${PEJORATIVE_NOUN}|${PEJORATIVE_ADJECTIVE}`,
}).map(([name, source]) => ({ name, pattern: new RegExp(`^(?:${source})$`) }));
const MIN_STEM_LENGTH = 4;

export const HOSTILE_CLASSES = new Set([
  'insult',
  'pejorative',
  'filth',
  'harm',
  'contempt',
  'sexual',
]);

export function findWordClass(word: string): string | undefined {
  const exactClass =
    classesByStem.get(word) ?? CLASS_PATTERNS.find(({ pattern }) => pattern.test(word))?.name;
  if (exactClass) return exactClass;
  for (const suffixPattern of SUFFIX_PATTERNS) {
    const stem = word.replace(suffixPattern, '');
    const isLongEnough = stem.length >= MIN_STEM_LENGTH || word === `${stem}s`;
    if (isLongEnough && stem.length > 2 && classesByStem.has(stem)) return classesByStem.get(stem);
  }
  return undefined;
}
