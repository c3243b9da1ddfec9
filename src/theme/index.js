export * from './ThemeContext';
export * from './tokens';
