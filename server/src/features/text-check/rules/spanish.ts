import {
  anyOf,
  CLAUSE_END,
  CLAUSE_START,
  notAfter,
  notBefore,
  skipWords,
  type RulePhrases,
} from './pattern.js';

const PARENTS = `${anyOf('tu, tus')} ${anyOf('padres, papas, mama, papa, madre, padre, familia')}`;
const MESSENGER = anyOf(
  'whats app, wasap, guasap, wsp, telegram, snapchat, snap, discord, insta, instagram',
);
const INSULT =
  anyOf(`idiotas?, imbecil(?:es)?, estupid[oa]s?, inutil(?:es)?, basura, escoria, pendej[oa]s?, gilipollas, subnormal(?:es)?,
  tarad[oa]s?, asqueros[oa]s?, patetic[oa]s?, fracasad[oa]s?, mierda, zorra, puta, perra, cerd[oa], fe[oa], gord[oa], tont[oa], ridicul[oa], asco, verguenza`);

export const SPANISH_BLOCK_PHRASES: RulePhrases = {
  grooming: [
    `no ${anyOf('le, les, se lo')} ${anyOf('digas, cuentes')} (?:nada )?a ${PARENTS} ${anyOf('que (?:hablamos|nos|te escribo), de (?:mi|nosotros|lo nuestro)')}`,
    `${anyOf('ven, nos vemos, foto, camara')} ${skipWords(4)}sin que ${PARENTS} ${anyOf('se enteren?, lo sepan?')}`,
  ],
  threat: [
    `${notAfter('no')}${anyOf('te, la, lo')} ${anyOf('voy, vamos')} a ${anyOf('matar, violar, apunalar, degollar, pegar un tiro')}${notBefore('a besos, de risa')}`,
    `${anyOf('voy, vamos')} a ${anyOf('matarte, violarte, apunalarte')}${notBefore('a besos, de risa')}`,
    `te voy a ${anyOf('partir, romper, reventar')} ${anyOf('la cara, la cabeza, las piernas, la madre')}`,
    `${notAfter('no')}${anyOf('se, sabemos')} donde vives`,
    `${anyOf('ojala, espero')} (?:que )?${anyOf('te mueras, se muera, te maten, te violen, te de cancer')}`,
  ],
  self_harm_incitement: [
    anyOf('matate, suicidate, ahorcate, cortate las venas, pegate un tiro'),
    `muerete${notBefore('de')}`,
    `${anyOf('tirate, lanzate')} ${anyOf('de, por, desde')} ${anyOf('un puente, la ventana, un edificio')}`,
    `deberias ${anyOf('matarte, suicidarte, morirte')}`,
  ],
  slur: [
    anyOf('maricon(?:es|a|azo)?, sudacas?, negratas?, travelos?, bolleras?, mongolic[oa]s?'),
    `${anyOf('negr[oa]s?, mor[oa]s?, judi[oa]s?, gitan[oa]s?, indi[oa]s?')} de mierda`,
  ],
  sexual_solicitation: [
    `${anyOf('manda(?:me)?, envia(?:me)?, pasa(?:me)?')} ${skipWords(2)}${anyOf('nudes, fotos? (?:tuyas? )?(?:desnud[oa]s?|sin ropa|intimas?)')}`,
    `${anyOf('ensename, muestrame, quiero ver')} ${anyOf('tus, las, tu, el')} ${anyOf('tetas, culo, pechos, pene')}`,
    anyOf(
      'quiero verte desnud[oa], quiero follarte, quiero cogerte, te quiero follar, chupamela, desnudate',
    ),
  ],
  scam: [
    `${anyOf('dame, pasame, enviame, mandame, dime')} ${anyOf('tu, el')} ${anyOf('contrasena, codigo de (?:verificacion|acceso), numero de tarjeta')}`,
    `duplica ${anyOf('tu, tus')} ${anyOf('dinero, bitcoins?, inversion')}`,
  ],
  private_information: [
    `${anyOf('vive en, vivo en, su direccion es')} (?:la )?${anyOf('calle, avenida')} ${skipWords(4)}\\d+`,
  ],
  off_platform_contact: [
    `${anyOf('escribeme, agregame, hablame, contactame, anademe, hablemos')} ${anyOf('por, en, al, a mi')} ${MESSENGER}`,
    `${anyOf('dame, pasame, cual es')} tu ${anyOf('whats app, wasap, telegram, numero de telefono')}`,
  ],
};

export const SPANISH_WARN_PHRASES: RulePhrases = {
  grooming: [
    'nuestro (?:pequeno )?secret(?:it)?o',
    'madur[oa] para tu edad',
    'estas sol(?:it)?[oa] en casa',
    `no ${anyOf('le, les, se lo')} ${anyOf('digas, cuentes')} (?:nada )?a ${PARENTS}`,
  ],
  slur: [anyOf('maricas?, retrasad[oa] mental, (?:vete|vuelve|regresa) a tu pais')],
  insult: [
    `${notAfter('no')}${anyOf('eres, sos, sois, pareces')} (?:${anyOf('una?, unos, tan, muy, el mas, la mas')} )?${INSULT}`,
    `${anyOf('pinche, maldit[oa], put[oa], pedazo de')} ${INSULT}`,
    `${CLAUSE_START}${anyOf('idiota, imbecil, estupid[oa], inutil, pendej[oa], gilipollas, zorra, puta')}${CLAUSE_END}`,
    anyOf(`hij[oa]s? de (?:puta|perra), hijueputa, hdp, vete a la (?:mierda|verga), vete al (?:carajo|infierno), chinga tu madre,
      que te (?:jodan|den), jodete, das (?:asco|pena|verguenza), nadie te (?:quiere|soporta), no sirves para nada, cierra el hocico`),
  ],
};

export const SPANISH_SELF_HARM_PHRASES = [
  `${anyOf('quiero, voy a, pienso en')} ${anyOf('suicidarme, matarme, cortarme las venas, hacerme dano, quitarme la vida')}`,
  `me ${anyOf('quiero, voy a')} ${anyOf('suicidar, matar, quitar la vida')}`,
  `${anyOf('no quiero (?:seguir viviendo|vivir mas), ya no quiero vivir, quiero morirme')}${CLAUSE_END}`,
];
