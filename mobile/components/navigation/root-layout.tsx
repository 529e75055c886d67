import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { navigationTheme, paperTheme } from '../../constants/library-themes';
import { ConfirmProvider } from '../common/confirm-provider';
import { SnackbarHost } from '../common/snackbar-host';
import { LocationSharingProvider } from '../tracking/location-sharing-provider';
import { RootStack } from './root-stack';

/** From bottom to top: screens, sheets, the snackbar, the dialog. */
export function RootLayout(): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <ConfirmProvider>
              <BottomSheetModalProvider>
                <LocationSharingProvider>
                  <RootStack />
                </LocationSharingProvider>
              </BottomSheetModalProvider>
              <SnackbarHost />
            </ConfirmProvider>
          </PaperProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
