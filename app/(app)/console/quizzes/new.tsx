export { NewQuizScreen as default } from '@/features/quizzes/console/QuizEditorScreen';
