export { QuizScreen as default } from '@/features/quizzes/QuizScreen';
