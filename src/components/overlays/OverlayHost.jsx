import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayStoreContext } from './overlayStore';
import { Toast } from './Toast';

/**
 * Draws sheets, dialogs and the toast above `children`. They are plain views, because iOS cannot
 * present a native modal while another is closing, and would draw it above the toast.
 */
export function OverlayHost({ children }) {
  const [store] = useState(createOverlayStore);
  const layers = useStore(store, state => state.layers);
  return (
    <OverlayStoreContext value={store}>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layers.map(({ id, element }, index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
      <Toast />
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
