const SPELLINGS: Record<string, string> = {
  you: 'u yu',
  your: 'ur',
  are: 'r',
  yourself: 'urself yoself yourselves urselves urslef yourslef',
  'you are': 'youre ure',
  'you will': 'youll',
  'i am': 'im',
  'i am going to': 'imma ima',
  'he is': 'hes',
  'she is': 'shes',
  'they are': 'theyre',
  'going to': 'gonna gunna finna',
  'want to': 'wanna',
  please: 'pls plz',
  nobody: 'noone',
  fuck: 'fck fuk fuq fvck phuck fuc fcuk fk fack',
  fucking: 'fuckin fcking fking fkn fukin fuking effing fucken fkin',
  bitch: 'biatch btch bich bytch',
  shit: 'sht shyt shite',
  pic: 'picture photo selfie',
  pics: 'pictures photos selfies pix',
  que: 'q',
};

/** Maps chat spellings and contractions to the words that rules are written in. */
export const ABBREVIATIONS = new Map(
  Object.entries(SPELLINGS).flatMap(([word, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, word] as const),
  ),
);

/** Recognized when asterisks replace some letters. The first match wins. */
export const MASKABLE_WORDS =
  'fuck fucking fucker fucked shit bitch cunt dick cock ass asshole slut whore pussy bastard idiot nigger nigga faggot fag retard retarded tranny kill die rape sex nudes porn puta mierda'.split(
    ' ',
  );
