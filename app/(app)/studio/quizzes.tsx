export { StudioQuizzesScreen as default } from '@/features/quizzes/studio/StudioQuizzesScreen';
