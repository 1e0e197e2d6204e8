import { createContext, useContext, useMemo } from 'react';
import { lightPalette, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** `createStyles` must be declared at module level. */
export function useStyles<Styles>(
  createStyles: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
