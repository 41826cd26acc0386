import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { GLOW_OPACITIES } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

const GLOW_CENTERS = [
  { cx: '100%', cy: '0%' },
  { cx: '0%', cy: '100%' },
];

export function Backdrop() {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();

  return (
    <LinearGradient colors={colors.backdrop} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          {GLOW_CENTERS.map((center, index) => (
            <RadialGradient key={index} id={gradientId + index} r="70%" {...center}>
              <Stop
                offset={0}
                stopColor={colors.glows[index]}
                stopOpacity={GLOW_OPACITIES[colorScheme][index]}
              />
              <Stop offset={1} stopColor={colors.glows[index]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOW_CENTERS.map((_center, index) => (
          <Rect key={index} width="100%" height="100%" fill={`url(#${gradientId + index})`} />
        ))}
      </Svg>
    </LinearGradient>
  );
}
