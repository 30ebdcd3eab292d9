export { StaffQuizScreen as default } from '@/features/quizzes/console/StaffQuizScreen';
