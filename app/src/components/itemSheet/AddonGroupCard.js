import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { listSelectedOptions } from '../../utils/browse/addons';
import { isZeroAmount } from '../../utils/money';
import OptionRow from '../controls/OptionRow';
import FieldError from '../forms/FieldError';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

function getRuleKey({ min, max }) {
  if (min === 0) return max === 1 ? 'optional' : 'optionalUpTo';
  if (max === 1) return 'required';
  return min === max ? 'requiredExactly' : 'requiredRange';
}

/** `optionIds` holds the selected options of every group. `hasError` highlights a missing required choice. */
export default function AddonGroupCard({ group, currency, optionIds, hasError, onToggle, onLayout }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const { min, max } = group;
  const selectedCount = listSelectedOptions(group, optionIds).length;
  const isFull = max > 1 && selectedCount >= max;
  const validTone = min > 0 && selectedCount >= min ? 'success' : 'secondary';

  function renderOption(option) {
    const isChecked = optionIds.includes(option.id);
    const surcharge = t('storePage.item.surcharge', { price: formatPrice(option.price, currency) });
    return (
      <OptionRow
        key={option.id}
        role={min === 1 && max === 1 ? 'radio' : 'checkbox'}
        label={getTranslation(option)}
        detail={isZeroAmount(option.price) ? null : surcharge}
        checked={isChecked}
        disabled={isFull && !isChecked}
        onPress={() => onToggle(option)}
      />
    );
  }

  return (
    <Card
      role="group"
      aria-label={getTranslation(group)}
      padded={false}
      highlight={hasError ? 'error' : undefined}
      style={styles.card}
      onLayout={onLayout}
    >
      <Row>
        <Text role="heading" variant="subtitle" grow>
          {getTranslation(group)}
        </Text>
        <Tag
          tone={hasError ? 'error' : validTone}
          label={t(`storePage.item.${getRuleKey(group)}`, { min, max })}
        />
      </Row>
      {hasError && <FieldError message={t('storePage.item.chooseMore', { count: min })} />}
      {group.options.map(renderOption)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
