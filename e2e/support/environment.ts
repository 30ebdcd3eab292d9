export const API_PORT = Number(process.env.E2E_API_PORT ?? 4001);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8082);
export const API_URL = `http://localhost:${API_PORT}`;

export const CONTEXT_OPTIONS = {
  baseURL: `http://localhost:${APP_PORT}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  permissions: ['camera', 'microphone'],
};
