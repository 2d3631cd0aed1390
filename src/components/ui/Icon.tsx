import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorToken, colorTokens, iconSizes } from '@/src/theme/tokens';

/** Feather has no door glyph, so `door` is drawn here in the same style. */
export type IconName = keyof typeof Feather.glyphMap | 'door';

type Props = { name: IconName; size?: keyof typeof iconSizes; color?: ColorToken };

export function Icon({ name, size = 'large', color = 'primary' }: Props): ReactElement {
  if (name === 'door') {
    return (
      <Svg width={iconSizes[size]} height={iconSizes[size]} viewBox="0 0 24 24" aria-hidden>
        <Path
          d="M3 22h18M6 22V4a2 2 0 0 1 2-2h8a2 2 0 0 1 2 2v18M14.5 12v1"
          fill="none"
          stroke={colorTokens[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return <Feather name={name} size={iconSizes[size]} color={colorTokens[color]} aria-hidden />;
}
