export { RoomConsoleRows } from './components/RoomConsoleRows';
