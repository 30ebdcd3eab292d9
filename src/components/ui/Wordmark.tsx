import { Image } from 'expo-image';
import { images } from '@/constants/images';
import { AppText } from './AppText';
import { HStack } from './Stack';

export function Logo({ size = 30 }: { size?: number }) {
  return (
    <Image
      source={images.logo}
      alt=""
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}

export function Wordmark() {
  return (
    <HStack>
      <Logo />
      <AppText variant="title2">Footlight</AppText>
    </HStack>
  );
}
