import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/styles';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: { name: IconName; size?: number; tone?: Tone }): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
