export const RoomConsoleRows = () => null;
