export { OpenQuizzesSection } from './components/OpenQuizzesSection';
export { QuizRankButton } from './components/QuizRankButton';
export { QuizSettingsRows } from './components/QuizSettingsRows';
export { QuizConsoleRows } from './console/QuizConsoleRows';
export { QuizzesPane } from './QuizzesPane';
export { QuizPickQueueRow } from './studio/QuizPickQueueRow';
