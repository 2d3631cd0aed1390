import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { COLOR_SWATCHES } from '@/server/src/rules/colors';
import { colorTokens, fontFamilies, getTint, sizeScale } from '@/src/theme/tokens';

const AVATAR_SIZES = { small: 32, medium: sizeScale.tile, large: 64 };
const AVATAR_COLOR_COUNT = 10;
const FONT_SIZE_RATIO = 0.375;

type Props = { name: string; size?: keyof typeof AVATAR_SIZES };

function getInitials(name: string): string {
  const firstLetters = name.split(/[\s.@]+/).map(([firstLetter]) => firstLetter);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function getNameColor(name: string): string {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COLOR_SWATCHES[checksum % AVATAR_COLOR_COUNT] ?? colorTokens.neutral;
}

export function InitialsAvatar({ name, size = 'medium' }: Props): ReactElement {
  const color = getNameColor(name);
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={AVATAR_SIZES[size]}
      color={color}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: getTint(color, 0.2) }}
      labelStyle={{ fontFamily: fontFamilies.semibold, fontSize: AVATAR_SIZES[size] * FONT_SIZE_RATIO }}
    />
  );
}
