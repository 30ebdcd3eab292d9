export const ReviewConsoleRows = () => null;
