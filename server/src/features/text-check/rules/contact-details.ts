import { parse } from 'tldts';
import { getOriginalSpan, type FoldedText, type TextSpan } from '../fold-characters.js';
import type { TextRule } from './pattern.js';

const SHORTENER_DOMAINS = new Set(
  'bit.ly tinyurl.com t.co goo.gl is.gd cutt.ly rb.gy ow.ly shorturl.at tiny.cc rebrand.ly t.ly grabify.link iplogger.org'.split(
    ' ',
  ),
);
const MESSENGER_DOMAINS = new Set(
  't.me telegram.me wa.me whatsapp.com discord.gg snapchat.com kik.me signal.me m.me onlyfans.com'.split(
    ' ',
  ),
);
const PAYMENT_DOMAINS = new Set(['cash.app', 'paypal.me', 'venmo.com']);
const ABUSED_SUFFIXES = new Set(
  'xyz top click tk ml ga cf gq icu buzz win loan rest cfd sbs'.split(' '),
);
const BAIT_PATTERN =
  /free|prize|claim|winner|giveaway|verify|login|bonus|airdrop|crypto|leak|gift|footlight/;

const LINK_PATTERN = /(?<![\w.@-])(https?:\/\/)?((?:[\w-]{1,63}\.){1,6}[\w-]{1,63})(\/\S*)?/g;
const IPV4_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}$/;
const EMAIL_PATTERN =
  /(?<![\w.+-])[\w.+-]{1,64}(?:@[\w-]{1,63}\.[a-z]{2,}[\w.]*| ?(?:at|@|[([]at[)\]]) ?(?:gmail|hotmail|yahoo|outlook|icloud) ?(?:dot|\.) ?com)/g;
const NUMBER_PATTERN = /(?<![\w/=#$.,-])\+?\(?\d(?:[ .()-]{0,2}\d){8,14}(?![\w/])/g;
/** International, North American with separators, or national with a leading zero. */
const PHONE_FORMAT_PATTERN =
  /^(?:\+|\(?\d{3}[).-] ?\d{3}[ .-]\d{4}$|0[1-9]\d{1,3} ?\d{3,4} ?\d{3,4}$)/;
const PHONE_CONTEXT_PATTERN =
  /\b(?:call|text|phone|mobile|cell|whatsapp|(?:my|his|her|real) number|llama(?:me|lo|la)?|telefono|movil|celular|(?:mi|su) numero)\b\D{0,20}$/;
const PHONE_CONTEXT_LENGTH = 40;

export interface ContactMatch {
  rule: TextRule;
  span: TextSpan;
}

function classifyLink(match: RegExpExecArray, ownHostname?: string): TextRule | undefined {
  const [, scheme, hostname = '', path] = match;
  const { domain, publicSuffix, isIcann } = parse(hostname);
  if (hostname === ownHostname) return undefined;
  if (IPV4_PATTERN.test(hostname)) return scheme || path ? 'scam' : undefined;
  if (!domain || !isIcann) return undefined;
  if (MESSENGER_DOMAINS.has(domain) && path) return 'off_platform_contact';
  if ((SHORTENER_DOMAINS.has(domain) || PAYMENT_DOMAINS.has(domain)) && path) return 'scam';
  if (hostname.includes('xn--')) return 'scam';
  // "feel free.top tier" is a missing space, so a bare name needs another sign of being a link.
  const isLink = Boolean(scheme ?? path) || hostname.includes('-');
  const isBait = BAIT_PATTERN.test(hostname + (path ?? ''));
  const isSuspect =
    ABUSED_SUFFIXES.has(publicSuffix ?? '') || /footlight-|-footlight/.test(hostname);
  return isLink && isBait && isSuspect ? 'scam' : undefined;
}

function isPhoneNumber(match: RegExpExecArray): boolean {
  const precedingText = match.input.slice(
    Math.max(0, match.index - PHONE_CONTEXT_LENGTH),
    match.index,
  );
  return PHONE_FORMAT_PATTERN.test(match[0]) || PHONE_CONTEXT_PATTERN.test(precedingText);
}

/** Scam links, messenger invitations, email addresses and phone numbers. */
export function findContactMatches(folded: FoldedText, ownHostname?: string): ContactMatch[] {
  const findMatches = (
    pattern: RegExp,
    classify: (match: RegExpExecArray) => TextRule | undefined,
  ) =>
    [...folded.text.matchAll(pattern)].flatMap((match) => {
      const rule = classify(match);
      return rule ? [{ rule, span: getOriginalSpan(folded, match.index, match[0].length) }] : [];
    });
  return [
    ...findMatches(LINK_PATTERN, (match) => classifyLink(match, ownHostname)),
    ...findMatches(EMAIL_PATTERN, () => 'private_information'),
    ...findMatches(NUMBER_PATTERN, (match) =>
      isPhoneNumber(match) ? 'private_information' : undefined,
    ),
  ];
}
