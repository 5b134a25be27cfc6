import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

/** Hosts a night screen that replaces the navigator. Only a native screen can set the status bar. */
export function StandaloneScreen({ children }: PropsWithChildren) {
  return (
    <ScreenStack style={StyleSheet.absoluteFill}>
      <ScreenStackItem
        screenId="standalone"
        statusBarStyle="light"
        headerConfig={{ hidden: true }}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </ScreenStackItem>
    </ScreenStack>
  );
}
