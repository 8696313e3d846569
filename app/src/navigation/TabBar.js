import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Touchable from '../components/controls/Touchable';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import { spacing } from '../constants/theme';
import { createStylesHook } from '../context/ThemeContext';

export default function TabBar({ tabs, banner, state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View>
      {banner}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.map(({ name, icon, labelKey, badgeCount }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'hint';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(state.routes[index])}
            >
              <View>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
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
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 6 },
  badge: { position: 'absolute', top: -spacing.xs, start: spacing.lg },
}));
