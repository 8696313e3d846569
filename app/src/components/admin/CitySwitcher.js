import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useAdminCity } from '../../hooks/admin/useAdminCity';
import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
import OptionSheet from '../forms/OptionSheet';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** The header pill that shows and changes the admin's city. */
export default function CitySwitcher() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getTranslation } = useFormat();
  const { city, cities, selectCity } = useAdminCity();
  const [isOpen, setIsOpen] = useState(false);

  if (!city) return null;
  return (
    <>
      <Touchable
        aria-label={joinDetails(t('cities.switcher'), getTranslation(city))}
        hitSlop={spacing.xs}
        style={styles.pill}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="location" size={16} color="primary" />
        <Text weight="medium" color="secondary" numberOfLines={1} style={styles.name}>
          {getTranslation(city)}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('cities.switcher')}
          options={cities.map((option) => ({
            value: option.id,
            label: getTranslation(option),
            description: option.active ? undefined : t('cities.inactive'),
          }))}
          value={city.id}
          onChange={selectCity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 150,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
