import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { requestCode, verifyCode } from '@/api/generated/auth';
import { useAction } from '@/api/useAction';
import { useServices } from '@/services/ServicesContext';
import { getDeviceLanguage, startSession } from '../session';

const describeDevice = () => ({
  region: getLocales()[0].regionCode ?? undefined,
  language: getDeviceLanguage(),
});

/** Errors are shown beside the field, from the returned `error`. */
export function useRequestCode(onSent: (identifier: string) => void) {
  return useAction((identifier: string) => requestCode({ identifier, ...describeDevice() }), {
    onSuccess: (_result, identifier) => onSent(identifier),
    onError: () => true,
  });
}

export function useVerifyCode(identifier: string, onRefused: (error: Error) => void) {
  const services = useServices();
  return useAction(
    (code: string) =>
      verifyCode({ identifier, code, deviceName: modelName ?? undefined, ...describeDevice() }),
    {
      onSuccess: (result) => startSession(services, result),
      onError(error) {
        onRefused(error);
        return true;
      },
    },
  );
}
