import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurrentCreature } from '../../components/CurrentCreature';
import { StarField } from '../../components/StarField';

const MIN_SIZE = 72;
const MAX_SIZE = 280;

/** Fills the height that the scene's form leaves free, so that the form never scrolls for it. */
export function SceneCreature() {
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setFreeHeight(Math.floor(nativeEvent.layout.height))}
      style={styles.freeArea}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <StarField />
        {freeHeight >= MIN_SIZE && <CurrentCreature size={Math.min(freeHeight, MAX_SIZE)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  freeArea: { flexGrow: 1 },
  content: { alignItems: 'center', justifyContent: 'center' },
});
