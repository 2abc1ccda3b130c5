export { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';
