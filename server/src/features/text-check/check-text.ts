import { getClassifierModel, scoreText } from './classifier/model.js';
import type { TextSpan } from './fold-characters.js';
import { findSpans, type NormalizedText } from './normalize.js';
import { prepareText } from './prepare-text.js';
import { findContactMatches } from './rules/contact-details.js';
import {
  ENGLISH_BLOCK_PHRASES,
  ENGLISH_SELF_HARM_PHRASES,
  ENGLISH_WARN_PHRASES,
} from './rules/english.js';
import { INSULT_PHRASES } from './rules/insults.js';
import { compilePhrases, TEXT_RULES, type RulePhrases, type TextRule } from './rules/pattern.js';
import { hasProfanity } from './rules/profanity.js';
import {
  SPANISH_BLOCK_PHRASES,
  SPANISH_SELF_HARM_PHRASES,
  SPANISH_WARN_PHRASES,
} from './rules/spanish.js';
import type { TextPolicy } from './schemas.js';

interface RuleMatch {
  rule: TextRule;
  spans: TextSpan[];
}

export interface TextVerdict {
  result: 'allow' | 'warn' | 'block';
  /** Allowed text has a rule only when it is `self_harm`: the author should be offered support. */
  rule?: TextRule;
  /** What the rule matched. Empty for the classifier. */
  spans: TextSpan[];
  /** The classifier's score, from 0 to 1. */
  score: number;
}

/** What varies by installation: the terms that staff maintain, and the server's own host name. */
export interface TextCheckSettings {
  blockedTerms?: RegExp;
  allowedTerms?: RegExp;
  ownHostname?: string;
}

interface CompiledRule {
  rule: TextRule;
  pattern: RegExp;
}

const CONTACT_RULES: TextRule[] = ['private_information', 'off_platform_contact'];

function compileRules(...sources: RulePhrases[]): CompiledRule[] {
  return TEXT_RULES.flatMap((rule) => {
    const phrases = sources.flatMap((source) => source[rule] ?? []);
    return phrases.length > 0 ? [{ rule, pattern: compilePhrases(phrases) }] : [];
  });
}

const BLOCK_RULES = compileRules(ENGLISH_BLOCK_PHRASES, SPANISH_BLOCK_PHRASES);
const WARN_RULES = compileRules(ENGLISH_WARN_PHRASES, SPANISH_WARN_PHRASES, {
  insult: INSULT_PHRASES,
});
const SUPPORT_RULES = compileRules({
  self_harm: [...ENGLISH_SELF_HARM_PHRASES, ...SPANISH_SELF_HARM_PHRASES],
});

function findRuleMatch(variants: NormalizedText[], rules: CompiledRule[]): RuleMatch | undefined {
  for (const { rule, pattern } of rules) {
    for (const variant of variants) {
      if (variant.text.search(pattern) >= 0) return { rule, spans: findSpans(variant, pattern) };
    }
  }
  return undefined;
}

function findBlockingMatch(
  { folded, variants }: ReturnType<typeof prepareText>,
  policy: TextPolicy,
  { blockedTerms, ownHostname }: TextCheckSettings,
): RuleMatch | undefined {
  const isApplicable = ({ rule }: { rule: TextRule }) =>
    policy !== 'location' || !CONTACT_RULES.includes(rule);
  const rules = BLOCK_RULES.filter(isApplicable);
  if (blockedTerms) rules.push({ rule: 'blocked_term', pattern: blockedTerms });
  const contactMatch = findContactMatches(folded, ownHostname).find(isApplicable);
  return (
    findRuleMatch(variants, rules) ??
    (contactMatch && { rule: contactMatch.rule, spans: [contactMatch.span] })
  );
}

/** Only a rule blocks. The classifier warns, and never about someone who writes of self-harm. */
export function checkText(
  text: string,
  policy: TextPolicy = 'message',
  settings: TextCheckSettings = {},
): TextVerdict {
  const prepared = prepareText(text, settings.allowedTerms);
  const model = getClassifierModel();
  const score = scoreText(model, prepared.primaryText);

  const blockingMatch = findBlockingMatch(prepared, policy, settings);
  if (blockingMatch) return { result: 'block', ...blockingMatch, score };
  const warningMatch = findRuleMatch(prepared.variants, WARN_RULES);
  if (warningMatch) return { result: 'warn', ...warningMatch, score };
  const supportMatch = findRuleMatch(prepared.variants, SUPPORT_RULES);
  if (supportMatch) return { result: 'allow', ...supportMatch, score };

  if (policy === 'message' && score >= model.threshold) {
    return { result: 'warn', rule: 'classifier', spans: [], score };
  }
  if (policy !== 'message' && hasProfanity(prepared.primaryText)) {
    return { result: 'warn', rule: 'profanity', spans: [], score };
  }
  return { result: 'allow', spans: [], score };
}
