import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import Button from '../controls/Button';

export default function NewOrderBanner({ count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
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
