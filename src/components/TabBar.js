import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** The `tabBar` of the tab navigator. It reads `title`, `iconName` and `tabBarBadge` options. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const handlePress = (route) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, iconName, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.primary : COLORS.textSecondary;

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            <View>
              <Icon name={iconName} size={26} color={color} />
              <CountBadge count={tabBarBadge} style={styles.badge} />
            </View>
            <Text
              variant="small"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={isSelected ? styles.selectedLabel : styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  badge: { position: 'absolute', top: -4, left: 16 },
  label: { fontWeight: '500' },
  selectedLabel: { fontWeight: '700' },
});
