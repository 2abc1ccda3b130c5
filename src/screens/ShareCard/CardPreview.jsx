import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { CARD_SIZE } from './cardLayout';

/** Scales a template to the free space. `cardRef` gets the view at full size, for capturing. */
export function CardPreview({ label, cardRef, children }) {
  const styles = useStyles();
  const [scale, setScale] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / CARD_SIZE.width, layout.height / CARD_SIZE.height));
  }

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.area}>
      {scale ? (
        <View aria-hidden style={[styles.frame, { transform: [{ scale }] }]}>
          {/* Android can capture only a view that layout optimization has not removed. */}
          <View ref={cardRef} collapsable={false} style={CARD_SIZE}>
            {children}
          </View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: radii.hero },
}));
