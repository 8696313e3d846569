import { selectionAsync } from 'expo-haptics';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import Touchable from '../controls/Touchable';
import FieldError from '../forms/FieldError';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import { STAR_VALUES } from './Stars';

/** A required choice of one to five stars for the field `name` of a useApiForm `form`. */
export default function StarField({ form, name, label }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name, rules: { required: t('reviews.starsRequired') } });

  function selectStars(stars) {
    selectionAsync();
    onChange(stars);
  }

  return (
    <Column gap="xs">
      <Row>
        <Text variant="subtitle" grow>
          {label}
        </Text>
        {value !== null && <Tag tone="warning" label={t(`reviews.scale.${value}`)} />}
      </Row>
      <Row role="radiogroup" aria-label={label} gap="xs">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('reviews.starsOutOfFive', { value: stars })}
            aria-checked={stars === value}
            style={styles.star}
            onPress={() => selectStars(stars)}
          >
            <Icon
              name={stars <= value ? 'star' : 'star-outline'}
              size={36}
              color={stars <= value ? 'star' : 'hint'}
            />
          </Touchable>
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
