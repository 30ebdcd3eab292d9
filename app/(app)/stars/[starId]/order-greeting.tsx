export { GreetingRequestScreen as default } from '@/features/greetings/GreetingRequestScreen';
