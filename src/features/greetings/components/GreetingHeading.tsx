import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';

interface GreetingHeadingProps {
  user: UserSummary;
  eyebrow: string;
  title: string;
  children?: ReactNode;
}

export function GreetingHeading({ user, eyebrow, title, children }: GreetingHeadingProps) {
  return (
    <HStack gap={16}>
      {user.portraitUrl ? (
        <RemoteImage url={user.portraitUrl} style={styles.portrait} />
      ) : (
        <Avatar user={user} size={88} />
      )}
      <VStack gap={6} align="flex-start" isFlexible>
        <AppText variant="label" color="warning">
          {eyebrow}
        </AppText>
        <AppText role="heading" variant="title2">
          {title}
        </AppText>
        {children}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  portrait: { width: '33%', aspectRatio: 0.82, borderRadius: radii.large },
});
