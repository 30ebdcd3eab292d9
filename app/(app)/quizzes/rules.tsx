export { QuizRulesScreen as default } from '@/features/quizzes/QuizRulesScreen';
