import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../hooks/data/workspaces';
import { usePane } from '../../hooks/ui/splitView';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { COLUMN, SPACE, TOUCH_TARGET, TWO_COLUMNS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { Avatar } from './Avatar';
import { ButtonArea } from './ButtonArea';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { PaneSteps } from './PaneSteps';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Frame({ header, footer, wide, still = false, bottomInset = 0, scrollRef, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isBesideList = usePane()?.isBeside;
  const [contentTop, setContentTop] = useState(0);
  const width = wide && TWO_COLUMNS;
  const bar = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.header, bar, { paddingTop: top }]}>
        <View style={[COLUMN, width]}>{header}</View>
      </View>
      {!isBesideList && <ConnectionBanner />}
      {still ? (
        <View style={[styles.fill, COLUMN]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setContentTop(nativeEvent.layout.y)}
        >
          <ButtonArea
            top={contentTop}
            style={[
              styles.content,
              width,
              !footer && { paddingBottom: SPACE.section + bottomInset },
            ]}
          >
            {children}
          </ButtonArea>
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footerBar, bar, { paddingBottom: bottomInset }]}>
          <ButtonArea style={[styles.footer, width]}>{footer}</ButtonArea>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

// Both screens scroll their children, 16 apart, unless `still`. `footer` is pinned beneath them.
// One that is `wide` has room for two columns.

/** A tab: its title, any `actions`, and the avatar that opens Settings. */
export function TabScreen({ title, actions, ...frame }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const header = (
    <Row gap={0} style={[styles.headerRow, styles.tabRow]}>
      <Text variant="tabTitle" role="heading" aria-level={1} numberOfLines={1} style={styles.fill}>
        {title}
      </Text>
      {actions}
      <Touchable
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={profile?.displayName ?? ''} />
      </Touchable>
    </Row>
  );
  return <Frame header={header} {...frame} />;
}

/** A pushed screen: a way back, a centred title and any `actions`. */
export function StackScreen({ title, actions, ...frame }) {
  const goBack = useGoBack();
  const pane = usePane();
  const { bottom } = useSafeAreaInsets();
  const header = (
    <Row gap={0} style={styles.headerRow}>
      <View style={styles.side}>
        {pane?.isBeside ? (
          <PaneSteps {...pane} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        )}
      </View>
      <Text
        variant="stackTitle"
        color="secondary"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <Row gap={0} style={[styles.side, styles.rightSide]}>
        {actions}
      </Row>
    </Row>
  );
  // Within a tab, the tab bar keeps clear of the home bar, until it becomes a rail.
  const isAboveTabs = !useIsWide('desk') && pane;
  return <Frame header={header} bottomInset={isAboveTabs ? 0 : bottom} {...frame} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  headerRow: { minHeight: 56, paddingHorizontal: 6 },
  tabRow: { paddingLeft: SPACE.gutter, paddingRight: 12 },
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  side: { flex: 1, minWidth: TOUCH_TARGET },
  rightSide: { justifyContent: 'flex-end' },
  stackTitle: { flexShrink: 1 },
  content: { ...COLUMN, padding: SPACE.gutter, gap: SPACE.cards },
  footerBar: { borderTopWidth: 1 },
  footer: { ...COLUMN, paddingHorizontal: SPACE.gutter, paddingVertical: 12, gap: 10 },
});
