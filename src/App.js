import {reaction} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components';
import {RootStoreContext} from './hooks/stores';
import {i18n} from './i18n';
import {RootStore} from './models/RootStore';
import {RootNavigator} from './navigation/RootNavigator';
import {ErrorBoundary} from './screens/recovery/ErrorBoundary';
import {RecoveryScreen} from './screens/recovery/RecoveryScreen';
import {ThemeContext, THEMES} from './theme';

/** `services` are the phone's adapters, or stand-ins with the same interface. */
export function App({services}) {
  const [startCount, setStartCount] = useState(0);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RunningApp
            key={startCount}
            services={services}
            onRestart={() => setStartCount(startCount + 1)}
          />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const RunningApp = observer(function RunningApp({services, onRestart}) {
  const [root] = useState(() => new RootStore(services));
  const systemScheme = useColorScheme();
  const {appearance} = root.preferences.values;
  const theme = THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light;

  useEffect(() => {
    const stopFollowingLanguage = reaction(
      () => root.preferences.language,
      language => i18n.changeLanguage(language),
      {fireImmediately: true},
    );
    root.start().then(() => services.splash.hide());
    return () => {
      stopFollowingLanguage();
      root.stop();
    };
  }, [root, services]);

  const recoveryScreen = <RecoveryScreen onRestart={onRestart} />;
  return (
    <RootStoreContext value={root}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {root.status === 'failed' && recoveryScreen}
        {root.status === 'ready' && (
          <ErrorBoundary fallback={recoveryScreen}>
            <RootNavigator />
            <ToastHost />
          </ErrorBoundary>
        )}
      </ThemeContext>
    </RootStoreContext>
  );
});

const styles = StyleSheet.create({
  root: {flex: 1},
});
