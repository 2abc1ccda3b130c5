import { createContext, useContext } from 'react';
import { createStore } from 'zustand/vanilla';

export const OverlayStoreContext = createContext(null);

export const useOverlayStore = () => useContext(OverlayStoreContext);

/** Holds the open sheets and dialogs as `layers` of `{id, element}`, lowest first, and the toast. */
export function createOverlayStore() {
  return createStore(set => ({
    layers: [],
    toast: null,
    showLayer: layer =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
          ? layers.map(current => (current.id === layer.id ? layer : current))
          : [...layers, layer],
      })),
    removeLayer: layerId =>
      set(({ layers }) => ({ layers: layers.filter(({ id }) => id !== layerId) })),
    setToast: toast => set({ toast }),
  }));
}
