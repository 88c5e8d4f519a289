import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppearanceProvider from './src/context/AppearanceProvider.jsx';
import ServicesProvider from './src/context/ServicesProvider.jsx';
import useStartUp from './src/hooks/startUp/useStartUp.js';
import RunningApp from './src/navigation/RunningApp.jsx';
import FailureScreen from './src/screens/FailureScreen.jsx';

export default function App({ device, backend }) {
  const { services, error, retry } = useStartUp({ device, backend });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {services && (
            <ServicesProvider services={services}>
              <RunningApp />
            </ServicesProvider>
          )}
          {error && (
            <AppearanceProvider>
              <FailureScreen stage="start" error={error} onRetry={retry} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
