import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  source?: ImageSourcePropType;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Shows the photo over the initials, which remain visible until it loads. */
export function Avatar({ name, source, size = 56 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        aria-hidden
        variant="title"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.46 }}
      >
        {getInitials(name)}
      </AppText>
      {source !== undefined && (
        <Image aria-label={`Photo of ${name}`} source={source} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
