import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import inputRules from '../../../services/generated/inputRules.json';
import BilingualFields from '../../editors/BilingualFields';
import FieldGroup from '../../editors/FieldGroup';
import FormField from '../../forms/FormField';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const OPTION_RULES = inputRules.AddonOptionInput;

/** The fields of option `index` in the form of an add-on group. */
export default function AddonOptionCard({ form, index, currency, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <FieldGroup
      title={t('catalog.addons.option', { number })}
      removeLabel={t('catalog.addons.removeOption', { number })}
      onRemove={onRemove}
    >
      <Row align="flex-start">
        <BilingualFields
          form={form}
          pathPrefix={`options.${index}.`}
          rules={OPTION_RULES}
          style={styles.field}
        />
      </Row>
      <Row>
        <Text weight="medium" color="secondary" grow>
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
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
