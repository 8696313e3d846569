import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdminCity } from '../../hooks/admin/useAdminCity';
import EmptyState from '../states/EmptyState';
import QueryView from '../states/QueryView';

/** Renders `children(city)` for the admin's city, or the loading, failed or no-cities state. */
export default function AdminCityView({ skeleton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city, citiesQuery } = useAdminCity();

  if (city) return <Fragment key={city.id}>{children(city)}</Fragment>;
  return (
    <View style={styles.placeholder}>
      <QueryView query={citiesQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            illustration="city"
            title={t('cities.empty.title')}
            message={t('cities.empty.message')}
            action={{ label: t('cities.add'), icon: 'add', onPress: () => navigation.navigate('CityEditor') }}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: 'hidden', padding: spacing.lg, paddingTop: spacing.sm },
});
