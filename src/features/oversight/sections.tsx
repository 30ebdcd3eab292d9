export const UploadConsoleRows = () => null;
export const OversightConsoleRows = () => null;
