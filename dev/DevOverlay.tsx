import { usePathname } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '@/api/useAction';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { sizes } from '@/constants/theme';
import { startSession } from '@/features/auth/session';
import { useServices } from '@/services/ServicesContext';
import { DemoCallButton } from './DemoCallButton';
import { FakePaymentSheet } from './FakePaymentSheet';
import { signInWithOutbox, TEST_LOGINS } from './testLogins';

function TestLogins() {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const signIn = useAction(signInWithOutbox, {
    onSuccess(result) {
      setIsOpen(false);
      return startSession(services, result);
    },
  });

  return (
    <>
      {usePathname() === '/welcome' && (
        <View style={[styles.trigger, { top: insets.top + 4 }]}>
          <Button
            label="Test logins"
            icon={FlaskConical}
            variant="secondary"
            isCompact
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        eyebrow="Development only"
        title="Test logins"
      >
        <ListGroup>
          {TEST_LOGINS.map(({ email, name }) => (
            <ListRow
              key={email}
              title={name}
              subtitle={email}
              leading={<Avatar user={{ displayName: name.split(',')[0] ?? '', avatarUrl: null }} />}
              onPress={() => signIn.run(email)}
            />
          ))}
        </ListGroup>
        <DemoCallButton onStart={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function DevOverlay() {
  return (
    <>
      <TestLogins />
      <FakePaymentSheet />
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { position: 'absolute', right: sizes.gutter },
});
