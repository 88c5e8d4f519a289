import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../../components/molecules/ActionBar.jsx';
import SidePanel from '../../components/molecules/SidePanel.jsx';
import TopBar from '../../components/organisms/TopBar.jsx';
import useIsLandscapePhone from '../../hooks/useIsLandscapePhone.js';
import layout from '../../styles/layout.js';

/** The layout around a full-screen photo. `tools` and `buttons` are below the photo, or beside it in landscape. */
export default function PhotoLayout({ title, subtitle, actions, tools, buttons, onClose, children }) {
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscapePhone();

  const controls = isLandscape ? (
    <SidePanel footer={buttons} style={{ marginBottom: bottom }}>
      {tools}
    </SidePanel>
  ) : (
    <ActionBar bottomInset={bottom}>
      {tools}
      {buttons}
    </ActionBar>
  );

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isLandscape} style={layout.fill}>
      <TopBar title={title} subtitle={subtitle} actions={actions} onClose={onClose} />
      <View style={[layout.fill, isLandscape && [styles.landscape, { paddingLeft: left, paddingRight: right }]]}>
        <View style={[layout.fill, { backgroundColor: colors.stage }]}>{children}</View>
        {Boolean(tools) && controls}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
});
