import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

/** `onMove` receives -1 or 1. */
export default function SectionRow({ section, isFirst, isLast, onEdit, onMove }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const name = getTranslation(section);
  const itemCount = t('catalog.itemCount', {
    count: section.itemCount,
    formattedCount: formatNumber(section.itemCount),
  });

  return (
    <Card padded={false} style={styles.card}>
      <Touchable aria-label={joinDetails(name, itemCount)} style={styles.details} onPress={onEdit}>
        <IconTile name="create" />
        <Column grow>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="hint">
            {itemCount}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={t('catalog.sections.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('catalog.sections.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
