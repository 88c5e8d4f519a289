import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/atoms/Icon.jsx';
import { tabRoutes } from '../data/routes.js';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 64;

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const { bottom } = useSafeAreaInsets();

  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: fonts.labelMedium,
    tabBarIconStyle: styles.pill,
    tabBarStyle: { height: BAR_HEIGHT + bottom },
  };
  const getTabOptions = ({ labelKey, icon, activeIcon }) => ({
    title: t(labelKey),
    tabBarAccessibilityLabel: t(labelKey),
    tabBarIcon: ({ focused, color }) => (
      <View style={[styles.pill, focused && { backgroundColor: colors.infoContainer }]}>
        <Icon name={focused ? activeIcon : icon} color={color} />
      </View>
    ),
  });

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      {tabRoutes.map((route) => (
        <Tabs.Screen key={route.name} name={route.name} component={route.component} options={getTabOptions(route)} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
