import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import inputRules from '../../../services/generated/inputRules.json';
import IconButton from '../../controls/IconButton';
import NameFields from '../../editors/NameFields';
import FormField from '../../forms/FormField';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const OPTION_RULES = inputRules.AddonOptionInput;

/** The fields of option `index` in the form of an add-on group. */
export default function AddonOptionCard({ form, index, currency, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;

  return (
    <Column role="group" aria-label={t('catalog.addons.option', { number })} gap="sm" style={styles.card}>
      <Row align="flex-start">
        <NameFields form={form} pathPrefix={`options.${index}.`} rules={OPTION_RULES} style={styles.field} />
      </Row>
      <Row>
        <Text weight="medium" color="secondary">
          {t('catalog.addons.price')}
        </Text>
        <FormField
          hideLabel
          selectTextOnFocus
          form={form}
          name={`options.${index}.price`}
          rule={OPTION_RULES.price}
          currency={currency}
          label={t('catalog.addons.price')}
          style={styles.field}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('catalog.addons.removeOption', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.muted },
  field: { flex: 1 },
}));
