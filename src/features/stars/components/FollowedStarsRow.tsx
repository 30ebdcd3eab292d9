import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HorizontalScroll } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useFollowedStars } from '../hooks/useStars';

export function FollowedStarsRow() {
  const { data: stars } = useFollowedStars();
  if (!stars?.length) return null;
  return (
    <HorizontalScroll>
      {stars.map((star) => (
        <Touchable
          key={star.id}
          aria-label={star.displayName}
          onPress={() => router.push(`/stars/${star.id}`)}
          style={styles.item}
        >
          <View style={styles.ring}>
            <Avatar user={star} size={54} />
          </View>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {getFirstName(star.displayName)}
          </AppText>
        </Touchable>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  item: { width: 64, alignItems: 'center', gap: 4 },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.warning },
});
