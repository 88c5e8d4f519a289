import { useEffect } from 'react';
import { create } from 'zustand';
import useIsScreenFocused from './useIsScreenFocused.js';

const useBarStore = create(() => ({ bars: [] }));

/** Keeps toasts off the lowest `height` dp of the window while the calling screen is in view. */
export function useRegisterBottomBar(height) {
  const isScreenFocused = useIsScreenFocused();
  useEffect(() => {
    if (!isScreenFocused) return undefined;
    const bar = { height };
    useBarStore.setState(({ bars }) => ({ bars: [...bars, bar] }));
    return () => useBarStore.setState(({ bars }) => ({ bars: bars.filter((otherBar) => otherBar !== bar) }));
  }, [height, isScreenFocused]);
}

/** The height of the tallest bar in view. A modal and the screen under it can each have one. */
export const useBottomBarHeight = () => useBarStore(({ bars }) => Math.max(0, ...bars.map(({ height }) => height)));
