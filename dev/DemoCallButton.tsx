import Video from 'lucide-react-native/icons/video';
import { sendRequest } from '@/api/client';
import { useAction } from '@/api/useAction';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { startSession } from '@/features/auth/session';
import { useServices } from '@/services/ServicesContext';
import { useAuthStore } from '@/stores/authStore';
import { signInWithOutbox } from './testLogins';

const CALL_REQUESTS = {
  fan: { method: 'POST', url: '/dev/calls', data: {} },
  star: { method: 'GET', url: '/dev/calls/next' },
};

export function DemoCallButton({ onStart }: { onStart: () => void }) {
  const services = useServices();
  const openCall = useAction(async (side: keyof typeof CALL_REQUESTS) => {
    const { id } = await sendRequest<{ id: string }>(CALL_REQUESTS[side]);
    const signInResult = await signInWithOutbox(`${side}@footlight.test`);
    onStart();
    useAuthStore.setState({ pendingPath: `/calls/${id}/room` });
    await startSession(services, signInResult);
  });

  return (
    <>
      <Button
        label="Start a demo call in a minute"
        icon={Video}
        variant="secondary"
        onPress={() => openCall.run('fan')}
      />
      <Button
        label="Join it as Lena"
        variant="plain"
        isCompact
        onPress={() => openCall.run('star')}
      />
      <AppText variant="caption" color="textTertiary" align="center">
        You start as Niamh. Join as Lena from a private window or a second device.
      </AppText>
    </>
  );
}
