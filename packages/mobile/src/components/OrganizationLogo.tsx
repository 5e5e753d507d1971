import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

interface OrganizationLogoProps {
  name: string;
  /** Up to 4 characters. If empty, the name's first letter is shown. */
  logoText: string;
  size?: number;
}

export function OrganizationLogo({ name, logoText, size = 44 }: OrganizationLogoProps) {
  const styles = useStyles();
  const text = logoText.trim() || Array.from(name.trim())[0]?.toUpperCase() || '';
  // The widest letters are about one em wide.
  const fontSize = size * Math.min(0.38, 0.86 / text.length);
  return (
    <View
      aria-hidden
      style={[styles.logo, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <AppText
        variant="title"
        color="onAccent"
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  logo: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
}));
