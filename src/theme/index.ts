export * from './createStyles';
export * from './themes';
export * from './tokens';
export * from './useAppFonts';
export * from './useTheme';
