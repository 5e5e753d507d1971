import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../theme';

const DARK_MAP_WHITE_FRACTION = 0.28;

function lightenColor(hexColor: string, whiteFraction: number): string {
  return hexColor.replace(/[0-9a-f]{2}/gi, channelHex => {
    const channel = parseInt(channelHex, 16);
    return Math.round(channel + (255 - channel) * whiteFraction).toString(16);
  });
}

/** Returns a route's `#RRGGBB` colour, lightened over the dark map and over satellite imagery. */
export function useLineColor(color: string): string {
  const isDarkTheme = useTheme().isDark;
  const isSatellite = useSettings().settings.mapType === 'satellite';
  return isDarkTheme || isSatellite ? lightenColor(color, DARK_MAP_WHITE_FRACTION) : color;
}
