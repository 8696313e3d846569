import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** `position` starts at 1. `onMove` receives -1 or 1. */
export default function SectionRow({ section, position, isLast, onEdit, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getTranslation } = useFormat();
  const name = getTranslation(section);
  const itemCount = t('catalog.itemCount', {
    count: section.itemCount,
    formattedCount: formatNumber(section.itemCount),
  });

  return (
    <Row gap="xs" style={styles.row}>
      <View aria-hidden style={styles.position}>
        <Text variant="label" color="primary">
          {position}
        </Text>
      </View>
      <Touchable aria-label={joinDetails(name, itemCount)} style={styles.details} onPress={onEdit}>
        <Row gap="xs">
          <Text variant="subtitle" style={styles.name}>
            {name}
          </Text>
          <Icon name="create-outline" size={16} color="hint" />
        </Row>
        <Text variant="caption" color="hint">
          {itemCount}
        </Text>
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={t('catalog.sections.moveUp', { name })}
        disabled={position === 1}
        style={styles.moveButton}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('catalog.sections.moveDown', { name })}
        disabled={isLast}
        style={styles.moveButton}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg },
  position: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  details: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  name: { flexShrink: 1 },
  moveButton: { borderRadius: radius.control, backgroundColor: colors.muted },
}));
