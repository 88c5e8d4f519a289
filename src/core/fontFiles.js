import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_500Medium } from '@expo-google-fonts/fira-sans/500Medium';
import { FiraSans_700Bold } from '@expo-google-fonts/fira-sans/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { fonts } from './theme.js';

// Imported one by one, since the package's root would bundle all eighteen weights.
export default {
  [fonts.regular]: FiraSans_400Regular,
  [fonts.medium]: FiraSans_500Medium,
  [fonts.bold]: FiraSans_700Bold,
  // The icons would load by themselves, but only after the first screen had been drawn without them.
  MaterialDesignIcons,
};
