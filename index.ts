import { registerApp } from '@/registerApp';
import { startCrashReporting } from '@/services/crashReporting';
import { createDeviceServices } from '@/services/device';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerApp(createDeviceServices(apiBaseUrl.replace(/\/$/, '')));
