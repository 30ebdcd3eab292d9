import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { QuizDetail } from '@/api/generated/api.schemas';
import { createUserSummary } from '../../../../test/factories';
import { emitRealtimeEvent, mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { QUIZZES_CHANNEL } from '../hooks/useQuizSynchronization';
import { QuizScreen } from '../QuizScreen';
import { createQuiz, RESULT } from './factories';

const LOCKED = {
  status: 'locked',
  answerDistribution: [1, 3, 0],
  myChoice: 1,
} satisfies Partial<QuizDetail>;
const WON = {
  ...LOCKED,
  status: 'settled',
  result: RESULT,
  myPoints: 10,
} satisfies Partial<QuizDetail>;

const getOption = (name: string) => screen.getByRole('radio', { name: new RegExp(name) });

async function renderQuiz(overrides?: Partial<QuizDetail>, hideQuizResults = false) {
  const quiz = createQuiz(overrides);
  mockApi.onGet('/quizzes/quiz-1').reply(200, quiz);
  mockApi.onGet('/quiz-preferences').reply(200, { hideQuizResults, remindersEnabled: false });
  const { services } = renderScreen(<QuizScreen />, { params: { quizId: 'quiz-1' } });
  await screen.findByText(quiz.question);
  return { quiz, services };
}

afterEach(() => jest.useRealTimers());

describe('QuizScreen', () => {
  it('disables the options at closesAt without an event or a refetch', async () => {
    jest.useFakeTimers();
    await renderQuiz({ closesAt: new Date(Date.now() + 10_000).toISOString() });
    expect(getOption('Home')).toBeEnabled();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(getOption('Home')).toBeDisabled();
  });

  it('sends two quick taps in order', async () => {
    await renderQuiz();
    mockApi.onPut('/quizzes/quiz-1/answer').reply(204);

    fireEvent.press(getOption('Home'));
    fireEvent.press(getOption('Away'));

    await waitFor(() =>
      expect(mockApi.history.put.map(({ data }) => JSON.parse(data).choice)).toEqual([0, 2]),
    );
  });

  it('returns to the stored answer when a change is refused', async () => {
    await renderQuiz({ myChoice: 1 });
    mockApi
      .onPut('/quizzes/quiz-1/answer')
      .reply(409, { code: 'quiz_locked', message: 'Quiz is locked' });

    fireEvent.press(getOption('Away'));

    await screen.findByText('Picks are locked for this quiz');
    await waitFor(() => expect(getOption('Draw')).toBeChecked());
  });

  it('disables the options while offline', async () => {
    await renderQuiz();

    setOnline(false);

    expect(getOption('Home')).toBeDisabled();
  });

  it('shows the result from quiz_settled alone', async () => {
    const { quiz } = await renderQuiz(LOCKED);
    mockApi.onGet('/quizzes/quiz-1').networkError();
    const { closesAt, answerCount } = quiz;

    emitRealtimeEvent({
      type: 'quiz_settled',
      channel: QUIZZES_CHANNEL,
      quizId: quiz.id,
      closesAt,
      answerCount,
      answerDistribution: [1, 3, 0],
      result: RESULT,
    });

    expect(await screen.findByText('+10')).toBeOnTheScreen();
  });

  it('says when the player beat the featured star', async () => {
    const starAnswer = { id: 'answer-1', choice: 0, comment: '', visibility: 'visible' } as const;
    await renderQuiz({ ...WON, featuredStar: createUserSummary(), starAnswer });

    expect(await screen.findByText('You beat Lena')).toBeOnTheScreen();
  });

  it('hides the result and the points until a tap', async () => {
    await renderQuiz(WON, true);
    await waitFor(() =>
      expect(mockApi.history.get.map(({ url }) => url)).toContain('/quiz-preferences'),
    );
    expect(screen.queryByText(/\+10|Match report/)).toBeNull();
    expect(screen.queryByLabelText('Correct answer')).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Show result' }));

    expect(await screen.findByText('+10')).toBeOnTheScreen();
  });

  it('shares a result as an image', async () => {
    const { services } = await renderQuiz(WON);

    fireEvent.press(await screen.findByRole('button', { name: 'Share the result' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Share image' }));

    expect(services.files.shareViewImage).toHaveBeenCalledTimes(1);
  });
});
