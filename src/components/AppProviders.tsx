import Feather from '@expo/vector-icons/Feather';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { createQueryClient } from '@/src/hooks/query-client';
import { i18n } from '@/src/i18n';
import { navigationTheme, paperTheme } from '@/src/theme/library-themes';

import { FeedbackProvider } from './layout/FeedbackProvider';
import { RuntimeProvider } from './RuntimeProvider';

type Props = { children: ReactNode };

export function AppProviders({ children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({
    Geist_400Regular,
    Geist_500Medium,
    Geist_600SemiBold,
    ...Feather.font,
  });

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>
            <KeyboardProvider>
              <QueryClientProvider client={queryClient}>
                <RuntimeProvider>
                  <FeedbackProvider>{(areFontsLoaded || fontError !== null) && children}</FeedbackProvider>
                </RuntimeProvider>
              </QueryClientProvider>
            </KeyboardProvider>
          </PaperProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
