export * from './colors';
export * from './contrast';
export * from './createThemedStyles';
export * from './metrics';
export * from './ThemeProvider';
