import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Touchable from '../components/controls/Touchable';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import { spacing } from '../constants/theme';
import { createStylesHook } from '../context/ThemeContext';

export default function TabBar({ tabs, renderBanner, state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View>
      {renderBanner?.(state.routes[state.index])}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.map(({ name, icon, labelKey, badgeCount }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'hint';
          return (
            <View key={name} style={styles.slot}>
              <Touchable
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => selectTab(state.routes[index])}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                <Text
                  variant="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                >
                  {t(labelKey)}
                </Text>
              </Touchable>
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  slot: { flex: 1 },
  tab: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 6 },
  badge: { position: 'absolute', top: spacing.xs, start: '55%', pointerEvents: 'none' },
}));
