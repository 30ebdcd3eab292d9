import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { UserSummary } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { UserName } from '@/components/ui/UserName';

/** A small avatar and a verified name. `children` replaces the name's text. */
export function StarLine({ star, children }: { star: UserSummary; children?: string }) {
  return (
    <HStack gap={6} style={styles.line}>
      <Avatar user={star} size={20} />
      <UserName user={star} variant="caption" color="textSecondary">
        {children}
      </UserName>
    </HStack>
  );
}

export function StarLink({ star, children }: { star: UserSummary; children?: string }) {
  return (
    <Touchable role="link" onPress={() => router.push(`/stars/${star.id}`)} style={styles.link}>
      <StarLine star={star}>{children}</StarLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: 12, marginVertical: -10 },
});
