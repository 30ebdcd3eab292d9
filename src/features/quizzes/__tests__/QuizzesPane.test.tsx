import { screen } from '@testing-library/react-native';
import { createPage } from '../../../../test/factories';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { QuizzesPane } from '../QuizzesPane';
import { createQuiz, RESULT } from './factories';

const QUIZZES: Record<string, object> = {
  open: createQuiz({ id: 'open', question: 'Open question' }),
  locked: createQuiz({ id: 'locked', question: 'Locked question', status: 'locked' }),
  decided: createQuiz({
    id: 'decided',
    question: 'Settled question',
    status: 'settled',
    result: RESULT,
    myChoice: 1,
    myPoints: 10,
  }),
};

function renderPane(hideQuizResults: boolean) {
  mockApi.onGet('/quizzes').reply(({ params }) => [200, createPage([QUIZZES[params.status]])]);
  mockApi.onGet('/quiz-preferences').reply(200, { hideQuizResults, remindersEnabled: false });
  mockApi
    .onGet('/quiz-overview')
    .reply(200, { openCount: 1, lockedCount: 1, streak: { current: 4, best: 6 }, weekRank: 14 });
  renderScreen(<QuizzesPane />);
}

describe('QuizzesPane', () => {
  it('lists open, locked and settled quizzes in that order', async () => {
    renderPane(false);

    const questions = await screen.findAllByText(/ question$/);

    expect(questions.map(({ props }) => props.children)).toEqual([
      'Open question',
      'Locked question',
      'Settled question',
    ]);
  });

  it('hides points and the streak from a player who hides results', async () => {
    renderPane(true);

    await screen.findByText('The result is in');

    expect(screen.getByText('Your streak is hidden')).toBeOnTheScreen();
    expect(screen.queryByText(/\+10|in a row/)).toBeNull();
  });
});
