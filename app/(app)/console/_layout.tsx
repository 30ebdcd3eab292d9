export { ConsoleLayout as default } from '@/screens/console/ConsoleLayout';
