import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STORE_TYPE_ART } from '../../../constants/art';
import { radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import Touchable from '../../controls/Touchable';
import Art from '../../ui/Art';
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
      <Row role="radiogroup" align="flex-start" wrap>
        {Object.entries(STORE_TYPE_ART).map(([type, { art, tint }]) => (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`common.storeTypes.${type}`)}
            aria-checked={type === value}
            style={styles.option}
            onPress={() => onChange(type)}
          >
            <View
              style={[
                styles.tile,
                { backgroundColor: colors[tint], borderColor: colors[type === value ? 'primaryFill' : tint] },
              ]}
            >
              <Art name={art} size={40} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={type === value ? 'primary' : 'text'}
              align="center"
            >
              {t(`common.storeTypes.${type}`)}
            </Text>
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
  option: { flexGrow: 1, gap: spacing.xs },
  tile: {
    height: 64,
    borderWidth: 2,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
