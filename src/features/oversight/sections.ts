export { OversightConsoleRows, UploadConsoleRows } from './components/ConsoleRows';
