import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Row from '../ui/Row';
import Text from '../ui/Text';

const TONES_BY_OUTCOME = { new: 'success', changed: 'info', refused: 'error' };

export default function OutcomeTabs({ counts, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row role="radiogroup" align="stretch" wrap>
      {Object.entries(TONES_BY_OUTCOME).map(([outcome, tone]) => {
        const [label, count] = [t(`catalogImport.outcomes.${outcome}`), formatNumber(counts[outcome])];
        const tileColors =
          outcome === value
            ? { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }
            : { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-label={joinDetails(label, count)}
            aria-checked={outcome === value}
            style={[styles.tile, tileColors]}
            onPress={() => onChange(outcome)}
          >
            <Text variant="title" color={tone}>
              {count}
            </Text>
            <Text variant="caption" weight="medium" color="secondary">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '28%', padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
});
