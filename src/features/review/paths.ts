export const QUEUE_PATH = '/console/review';
export const getCasePath = (caseId: string) => `/console/cases/${caseId}`;
export const getSanctionPath = (userId: string) => `/console/users/${userId}/sanction`;
