export const OpenQuizzesSection = () => null;
export const QuizzesPane = () => null;
export const QuizRankButton = () => null;
export const QuizPickQueueRow = () => null;
export const QuizConsoleRows = () => null;
export const QuizSettingsRows = () => null;
