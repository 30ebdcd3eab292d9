import { anyOf } from './pattern.js';

/** Harmless phrases that contain a word from a rule. Neither rules nor the classifier see them. */
export const ALLOWED_PHRASES = [
  `${anyOf('killed, killing, kills, kill, murdered, smashed, slayed')} it`,
  `${anyOf('moby, spotted, philip k')} dick`,
  'dick van dyke',
  `${anyOf('pork, boston')} butt`,
  `${anyOf('chicken, duck, turkey')} ${anyOf('breasts?, thighs?')}`,
  `jerk ${anyOf('chicken, pork, sauce, seasoning, marinade')}`,
  `${anyOf('summa, magna')} cum laude`,
  `chinks? ${anyOf('in, of')} ${anyOf('light, (?:the|his|her|their|our|my|your) armou?r')}`,
  'maine coons?',
  'homo sapiens',
  'spick? and span',
  `kaffir ${anyOf('limes?, leaves')}`,
  `nude ${anyOf('lipsticks?, shades?, heels, colou?rs?, palette, tones?')}`,
  `naked ${anyOf('cakes?, eye, flame, truth')}`,
  `sex ${anyOf('pistols, education, and the city')}`,
  `${anyOf('flame, fire')} retard(?:ant|ed)`,
  `retard the ${anyOf('dough, loaf, loaves, proof')}`,
  `suicide ${anyOf('squad, prevention, awareness')}`,
  `bad ass`,
  `kick ass`,
  `de puta madre`,
];
