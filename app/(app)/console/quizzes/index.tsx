export { StaffQuizzesScreen as default } from '@/features/quizzes/console/StaffQuizzesScreen';
