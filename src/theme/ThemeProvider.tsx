import { createContext, useContext, useMemo, type ReactNode } from 'react';

import { getColors, type Accent, type Colors, type ColorScheme } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: getColors('light', 'teal') });

interface ThemeProviderProps {
  scheme: ColorScheme;
  accent: Accent;
  children: ReactNode;
}

export function ThemeProvider({ scheme, accent, children }: ThemeProviderProps) {
  const theme = useMemo(() => ({ scheme, colors: getColors(scheme, accent) }), [scheme, accent]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Colour values for what a class name cannot reach: icons, charts and native controls. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
