import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Fragment, use, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { persistOptions, queryClient } from '@/api/queryClient';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';
import { ReportSheetHost } from '@/features/reports/ReportSheetHost';
import { TextWarningPrompt } from '@/features/text-check/TextWarningPrompt';
import { EntryExtensionsContext } from './EntryExtensionsContext';

export function AppProviders({ children }: PropsWithChildren) {
  const { Wrapper = Fragment, Overlay } = use(EntryExtensionsContext);
  return (
    <Wrapper>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <BottomSheetModalProvider>
              {children}
              <ReportSheetHost />
              <TextWarningPrompt />
              <DialogHost />
              {Overlay && <Overlay />}
            </BottomSheetModalProvider>
            <ToastHost />
          </PersistQueryClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Wrapper>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
});
