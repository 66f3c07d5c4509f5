import { Image } from 'react-native';

/** The app's mark. */
export function Lantern({ size }: { size: number }) {
  return (
    <Image
      source={require('@/assets/mark.png')}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
