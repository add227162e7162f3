export * from './colors';
export * from './ThemeScope';
export * from './tokens';
