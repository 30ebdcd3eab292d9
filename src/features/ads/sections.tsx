export const AdConsoleRows = () => null;
