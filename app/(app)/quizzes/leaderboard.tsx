export { LeaderboardScreen as default } from '@/features/quizzes/leaderboard/LeaderboardScreen';
