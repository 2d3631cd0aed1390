import { Image } from 'expo-image';
import type { ReactElement } from 'react';

type Props = { size: number };

export function BrandLogo({ size }: Props): ReactElement {
  return (
    <Image
      source={require('@/assets/logo.svg')}
      contentFit="contain"
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
