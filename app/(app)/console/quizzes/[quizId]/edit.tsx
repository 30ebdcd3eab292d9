export { EditQuizScreen as default } from '@/features/quizzes/console/QuizEditorScreen';
