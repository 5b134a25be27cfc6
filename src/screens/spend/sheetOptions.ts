import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const SPEND_SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetGrabberVisible: true,
};
