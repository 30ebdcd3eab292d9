export { QuizRecordScreen as default } from '@/features/quizzes/QuizRecordScreen';
