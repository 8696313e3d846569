import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdminCity } from '../../hooks/admin/useAdminCity';
import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import HeaderPill from '../controls/HeaderPill';
import OptionSheet from '../forms/OptionSheet';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** The header pill that shows and changes the admin's city. */
export default function CitySwitcher() {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { city, cities, selectCity } = useAdminCity();
  const [isOpen, setIsOpen] = useState(false);

  if (!city) return null;
  return (
    <>
      <HeaderPill
        aria-label={joinDetails(t('cities.switcher'), getTranslation(city))}
        style={styles.pill}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="location" size={16} color="primary" />
        <Text weight="medium" color="secondary" numberOfLines={1} style={styles.name}>
          {getTranslation(city)}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </HeaderPill>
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

const styles = StyleSheet.create({ pill: { maxWidth: 164 }, name: { flexShrink: 1 } });
