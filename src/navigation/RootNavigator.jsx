import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { stackRoutes } from '../data/routes.js';
import useRecoveredPick from '../hooks/startUp/useRecoveredPick.js';
import useReminderTaps from '../hooks/sync/useReminderTaps.js';
import TabNavigator from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

const navigationThemeOf = ({ dark, colors, fonts }) => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.danger,
  },
  fonts: { regular: fonts.default, medium: fonts.labelMedium, bold: fonts.labelLarge, heavy: fonts.labelLarge },
});

export default function RootNavigator() {
  const paperTheme = useTheme();
  const theme = useMemo(() => navigationThemeOf(paperTheme), [paperTheme]);
  const navigationRef = useNavigationContainerRef();
  const openRecoveredPick = useRecoveredPick(navigationRef);
  useReminderTaps(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={openRecoveredPick}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackRoutes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
