import { ErrorBoundary } from 'react-error-boundary';
import AppearanceProvider from '../context/AppearanceProvider.jsx';
import useSettings from '../hooks/useSettings.js';
import FailureScreen from '../screens/FailureScreen.jsx';
import RootNavigator from './RootNavigator.jsx';

const renderRecovery = ({ error, resetErrorBoundary }) => (
  <FailureScreen stage="render" error={error} onRetry={resetErrorBoundary} />
);

/** The app once its services are open. After a rendering error, navigation starts again from Home. */
export default function RunningApp() {
  const { language, theme } = useSettings();
  return (
    <AppearanceProvider language={language} theme={theme}>
      <ErrorBoundary fallbackRender={renderRecovery}>
        <RootNavigator />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}
