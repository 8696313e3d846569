import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import Touchable from '../controls/Touchable';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const MAX_LABEL_COUNT = 8;

/**
 * Each of `bars` is `{ key, value, label, description }`; `description` is read by screen readers.
 * With more than MAX_LABEL_COUNT bars, only the first, middle and last are labelled.
 */
export default function BarChart({ bars, selectedKey, onSelect }) {
  const styles = useStyles();
  const maxValue = Math.max(...bars.map((bar) => bar.value)) || 1;
  const hasAllLabels = bars.length <= MAX_LABEL_COUNT;
  const labelledBars = hasAllLabels ? bars : [bars[0], bars[Math.floor(bars.length / 2)], bars.at(-1)];
  const BarSlot = onSelect ? Touchable : View;

  return (
    <Column gap="xs">
      <Row gap="xs" align="stretch" style={styles.plot}>
        {bars.map((bar) => (
          <BarSlot
            key={bar.key}
            accessible
            role={onSelect ? 'button' : 'img'}
            aria-label={bar.description}
            style={styles.slot}
            onPress={onSelect && (() => onSelect(bar.key))}
          >
            <View
              style={[
                styles.bar,
                bar.key === selectedKey && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * CHART_HEIGHT) },
              ]}
            />
          </BarSlot>
        ))}
      </Row>
      <Row aria-hidden gap="xs" justify="space-between">
        {labelledBars.map((bar) => (
          <Text
            key={bar.key}
            variant="caption"
            color="hint"
            align="center"
            numberOfLines={1}
            grow={hasAllLabels}
          >
            {bar.label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { height: CHART_HEIGHT },
  slot: { flex: 1, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, backgroundColor: colors.chartBar },
  selectedBar: { backgroundColor: colors.primaryFill },
}));
