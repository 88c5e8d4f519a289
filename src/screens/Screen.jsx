import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../components/molecules/ActionBar.jsx';
import OfflineStrip from '../components/molecules/OfflineStrip.jsx';
import TopBar from '../components/organisms/TopBar.jsx';
import { sizes } from '../core/theme.js';
import useOnline from '../hooks/useOnline.js';
import layout from '../styles/layout.js';

/**
 * The layout of every screen. `banner` is fixed below the top bar, and `footer` is rendered in the bottom action bar.
 * Children are wrapped in a padded scroll view unless `scroll` is false; a list then uses `layout.page` itself.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  onBack,
  banner,
  footer,
  scroll = true,
  scrollRef,
  scrollProps,
  children,
}) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isOnline = useOnline();
  const { left, right, bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scroll}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <TopBar
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={isTab ? undefined : (onBack ?? navigation.goBack)}
      />
      {!isOnline && <OfflineStrip />}
      {banner}
      <View style={[layout.fill, { paddingLeft: left, paddingRight: right, paddingBottom: footer ? 0 : bottomInset }]}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={sizes.target}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.page}
            {...scrollProps}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[layout.fill, layout.column]}>{children}</View>
        )}
      </View>
      {footer && <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
}
