import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const deviceSheetOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetGrabberVisible: true,
};
