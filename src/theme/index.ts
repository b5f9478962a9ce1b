export * from './colors';
export * from './hero';
export * from './layout';
export * from './libraryThemes';
export * from './ThemeProvider';
export * from './typography';
export * from './useIsLargeText';
export * from './useIsTablet';
