// WCAG contrast for colours that come from data, such as route colours.

import { lightColors } from './colors';

function getRelativeLuminance(hexColor: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** Both colours have the form #RRGGBB. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getRelativeLuminance(firstColor);
  const second = getRelativeLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

/** Returns white or black, whichever has the higher contrast on backgroundColor (#RRGGBB). */
export function getReadableTextColor(backgroundColor: string): string {
  const { white, black } = lightColors;
  return getContrastRatio(white, backgroundColor) >= getContrastRatio(black, backgroundColor)
    ? white
    : black;
}

/** Converts hexColor (#RRGGBB) and an opacity from 0 to 1 to #RRGGBBAA. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
