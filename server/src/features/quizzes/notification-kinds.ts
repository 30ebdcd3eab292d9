import type { NotificationKind } from '../notifications/service.js';

export const quizNotifications = {
  closingSoon: { type: 'quizzes.closingSoon', category: 'quizzes' },
  featured: { type: 'quizzes.featured', category: 'quizzes' },
  answerReverted: { type: 'quizzes.answerReverted', category: 'quizzes' },
  answerRemoved: { type: 'quizzes.answerRemoved', category: 'quizzes' },
  won: { type: 'quizzes.won', category: 'quizzes' },
  lost: { type: 'quizzes.lost', category: 'quizzes' },
  correctionWon: { type: 'quizzes.correctionWon', category: 'quizzes' },
  correctionLost: { type: 'quizzes.correctionLost', category: 'quizzes' },
  voided: { type: 'quizzes.voided', category: 'quizzes' },
  /** These two replace the five above for a player with `hideQuizResults`. */
  resultHidden: { type: 'quizzes.resultHidden', category: 'quizzes' },
  changeHidden: { type: 'quizzes.changeHidden', category: 'quizzes' },
  disputeAccepted: { type: 'quizzes.disputeAccepted', category: 'quizzes' },
  disputeDismissed: { type: 'quizzes.disputeDismissed', category: 'quizzes' },
} satisfies Record<string, NotificationKind>;
