import type { QuizDetail } from '@/api/generated/api.schemas';

export const RESULT = {
  correctIndex: 1,
  summary: null,
  sourceName: 'Match report',
  sourceUrl: null,
};

export function createQuiz(overrides: Partial<QuizDetail> = {}): QuizDetail {
  return {
    id: 'quiz-1',
    status: 'open',
    field: 'sports',
    question: 'Who wins the derby?',
    options: ['Home', 'Draw', 'Away'],
    resolutionCriteria: 'The official match report.',
    revision: 1,
    cover: null,
    featuredStar: null,
    opensAt: '2020-01-01T00:00:00.000Z',
    closesAt: new Date(Date.now() + 3600_000).toISOString(),
    answerCount: 4,
    answerDistribution: null,
    starAnswer: null,
    result: null,
    viewerRole: 'player',
    myChoice: null,
    myPoints: 0,
    history: [],
    nextQuizId: null,
    myDispute: null,
    ...overrides,
  };
}
