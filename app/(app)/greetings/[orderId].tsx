export { GreetingScreen as default } from '@/features/greetings/GreetingScreen';
