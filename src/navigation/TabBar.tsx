import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors, gradients, radii, shadows, spacing } from '../utils/theme';

const ICON_SIZE = 22;
// Five labels share one row, so they barely scale; iOS enlarges them on a long press instead.
const MAX_LABEL_FONT_SCALE = 1.1;

// React Native maps the tab role to no iOS trait, so VoiceOver would read plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      role="navigation"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.layer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <LinearGradient
        colors={gradients.tabBarScrim}
        locations={[0, 0.2]}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
            tabBarAccessibilityLabel,
            tabBarItemStyle,
          } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const colorName = isFocused ? 'primary' : 'secondary';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={tabBarAccessibilityLabel}
              aria-selected={isFocused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              style={[
                styles.tab,
                tabBarItemStyle,
                isFocused && styles.focusedTab,
              ]}
            >
              {tabBarIcon?.({
                focused: isFocused,
                color: colors[colorName],
                size: ICON_SIZE,
              })}
              <AppText
                variant="tab"
                color={colorName}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {title}
              </AppText>
              {tabBarBadge !== undefined && (
                <TabBadge text={String(tabBarBadge)} />
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** An empty `text` makes a dot. */
function TabBadge({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, text === '' && styles.dot]}>
      <AppText variant="tab" color="onPrimary" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.page,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls beside and below the bar.
  scrim: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: 1,
    left: '56%',
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  dot: { top: 4, minWidth: 13, height: 13 },
  focusedTab: { backgroundColor: colors.tint },
});
