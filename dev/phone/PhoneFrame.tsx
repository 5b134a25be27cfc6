import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { floatingShadow } from '../../src/theme/layout';
import { PHONE_MODELS, PhoneModelContext, type PhoneModelName } from './phoneModels';

interface PhoneFrameProps {
  modelName: PhoneModelName;
  children: ReactNode;
}

/** The phone's screen, with the Dynamic Island and home indicator where the model has them. */
export function PhoneFrame({ modelName, children }: PhoneFrameProps) {
  const model = PHONE_MODELS[modelName];
  const { width, height } = model.frame;
  return (
    <View
      testID="phone"
      style={[styles.screen, { width, height, borderRadius: model.cornerRadius }]}
    >
      <PhoneModelContext value={model}>{children}</PhoneModelContext>
      {model.insets.bottom > 0 && (
        <>
          <View style={[styles.systemElement, styles.island]} />
          <View style={[styles.systemElement, styles.indicator]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: '#000000', boxShadow: floatingShadow },
  systemElement: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: 18,
    pointerEvents: 'none',
  },
  island: { top: 11, width: 124, height: 36, backgroundColor: '#000000' },
  indicator: { bottom: 8, width: 134, height: 5, backgroundColor: '#8E8E93' },
});
