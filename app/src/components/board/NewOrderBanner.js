import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { useBoardLayout } from '../../hooks/orders/useBoardLayout';
import Button from '../controls/Button';

/** Leads to the unanswered orders. It is hidden while the tab at `route` already shows them. */
export default function NewOrderBanner({ count, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { showsAllColumns, column } = useBoardLayout(route);
  if (route.name === 'OrderBoard' && (showsAllColumns || column === 'new')) return null;
  return (
    <View aria-live="assertive">
      <Button
        icon="notifications"
        label={t('board.newOrders', { count })}
        value={t('common.view')}
        style={styles.banner}
        onPress={() => navigation.navigate('Tabs', { screen: 'OrderBoard', params: { column: 'new' } })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: { borderRadius: 0, backgroundColor: colors.primaryFillDeep },
}));
