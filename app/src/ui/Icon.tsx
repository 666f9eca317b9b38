import type Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { type Colour, colourOf, useTheme } from './theme';

/** A Lucide icon, imported by its own path: `lucide-react-native/icons/check`. */
export type IconShape = typeof Check;

interface IconProps {
  icon: IconShape;
  colour?: Colour;
  size?: number;
}

/** Decoration only: the word beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ icon: Shape, colour = 'ink', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Shape color={colourOf(useTheme(), colour)} size={size} />
    </View>
  );
});
