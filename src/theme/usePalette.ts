import { createContext, useContext, useMemo } from 'react';
import { lightPalette, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the result of `createValue` for the current palette. */
export function createThemedHook<Value>(
  createValue: (palette: Palette) => Value,
): () => Value {
  return function useThemedValue(): Value {
    const palette = usePalette();
    return useMemo(() => createValue(palette), [palette]);
  };
}
