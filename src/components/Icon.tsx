import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '@/styles/tokens';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
