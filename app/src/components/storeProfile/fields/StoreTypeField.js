import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STORE_TYPE_ART } from '../../../constants/art';
import { radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import Touchable from '../../controls/Touchable';
import Art from '../../ui/Art';
import Icon from '../../ui/Icon';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

export default function StoreTypeField({ form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'type' });

  return (
    <>
      <Row role="radiogroup" align="stretch" wrap>
        {Object.entries(STORE_TYPE_ART).map(([type, { art, tint }]) => (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`common.storeTypes.${type}`)}
            aria-checked={type === value}
            style={[
              styles.option,
              { backgroundColor: colors[tint], borderColor: colors[type === value ? 'primaryFill' : tint] },
            ]}
            onPress={() => onChange(type)}
          >
            <Art name={art} size={40} />
            <Text variant="label" align="center">
              {t(`common.storeTypes.${type}`)}
            </Text>
            {type === value && (
              <View style={styles.checkMark}>
                <Icon name="checkmark-circle" color="primary" />
              </View>
            )}
          </Touchable>
        ))}
      </Row>
      {value === 'pharmacy' && (
        <Notice tone="info" icon="information-circle" message={t('storeProfile.application.pharmacyRule')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  checkMark: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
