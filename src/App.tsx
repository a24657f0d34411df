import "./global.css";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { I18nProvider } from "@lingui/react";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Provider as StoreProvider } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/layout/ErrorBoundary";
import { DirectionScope } from "@/components/ui/direction-scope";
import { SheetHost } from "@/components/ui/sheet-host";
import { ThemeColorsProvider } from "@/components/ui/theme-colors-provider";
import { showErrorToast, ToastHost } from "@/components/ui/toast";
import { useLocale } from "@/hooks/use-locale";
import { ServicesContext } from "@/hooks/use-services";
import { getTextDirection } from "@/lib/locale";
import { RootNavigator } from "@/navigation/RootNavigator";
import { loadFonts } from "@/services/fonts";
import { activateLocale } from "@/services/i18n";
import type { Services } from "@/services/services";
import { type LoadedStore, loadStore } from "@/store/persistence/load-store";
import { localeAtom } from "@/store/settings";

preventAutoHideAsync();

interface StartupResult extends LoadedStore {
  areFontsLoaded: boolean;
}

function showWriteError(): void {
  showErrorToast(
    t`Couldn't save your latest change. Check that your phone has free space.`
  );
}

async function startApp({ storage }: Services): Promise<StartupResult> {
  const [loadedStore, areFontsLoaded] = await Promise.all([
    loadStore(storage, showWriteError),
    loadFonts().then(
      () => true,
      () => false
    ),
  ]);
  const { store } = loadedStore;
  activateLocale(store.get(localeAtom));
  store.sub(localeAtom, () => activateLocale(store.get(localeAtom)));
  return { ...loadedStore, areFontsLoaded };
}

function AppContent({
  areFontsLoaded,
  flushChanges,
  isFullyLoaded,
}: StartupResult): ReactNode {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", flushChanges);
    return () => subscription.remove();
  }, [flushChanges]);

  useEffect(() => {
    if (!isFullyLoaded) {
      showErrorToast(
        t`Some of your saved data couldn't be read. It has been kept on your phone.`
      );
    }
    if (!areFontsLoaded) {
      showErrorToast(
        t`The Syriac fonts couldn't be loaded. Restart Qanyo to try again.`
      );
    }
  }, [areFontsLoaded, isFullyLoaded]);

  return (
    <DirectionScope
      className="flex-1"
      direction={getTextDirection(useLocale())}
    >
      <GestureHandlerRootView>
        <ErrorBoundary>
          <SheetHost>
            <RootNavigator />
          </SheetHost>
        </ErrorBoundary>
        <ToastHost />
        <StatusBar />
      </GestureHandlerRootView>
    </DirectionScope>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [startupResult, setStartupResult] = useState<StartupResult>();

  useEffect(() => {
    startApp(services).then(setStartupResult);
  }, [services]);

  // The splash screen stays visible until the navigator is ready.
  if (!startupResult) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <StoreProvider store={startupResult.store}>
        <I18nProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeColorsProvider>
              <AppContent {...startupResult} />
            </ThemeColorsProvider>
          </SafeAreaProvider>
        </I18nProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
