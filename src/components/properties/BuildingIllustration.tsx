import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colorTokens, getTint } from '@/src/theme/tokens';

export function BuildingIllustration(): ReactElement {
  return (
    <Svg width={184} height={136} viewBox="0 0 184 136" aria-hidden>
      <G stroke={colorTokens.inputBorder} strokeWidth={2} strokeLinecap="round" fill={colorTokens.card}>
        <Path d="M104 48h42a8 8 0 0 1 8 8v78h-50" />
        <Path d="M27 134V10a8 8 0 0 1 8-8h62a8 8 0 0 1 8 8v124" />
        <Path d="M1 134h182M43 23h12M77 23h12M43 48h12M77 48h12M43 73h12M77 73h12M123 73h13M123 98h13" />
      </G>
      <Rect
        x={55}
        y={103}
        width={22}
        height={31}
        rx={1}
        stroke={colorTokens.action}
        strokeWidth={2}
        fill={getTint(colorTokens.action)}
      />
    </Svg>
  );
}
