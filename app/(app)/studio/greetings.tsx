export { GreetingQueueScreen as default } from '@/features/greetings/GreetingQueueScreen';
