import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import FavoriteButton from '../browse/FavoriteButton';
import IconButton from '../controls/IconButton';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

export const TOP_BAR_HEIGHT = 56;

/** Buttons that float over the cover photo, or a titled bar once `isSolid`. `children` go below them. */
export default function MenuTopBar({ store, isSolid, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { getTranslation } = useFormat();
  const variant = isSolid ? 'plain' : 'floating';

  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop: insets.top }]}>
      <Row style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          variant={variant}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Column grow>
          {isSolid && (
            <Text role="heading" variant="title" numberOfLines={1}>
              {getTranslation(store)}
            </Text>
          )}
        </Column>
        <IconButton
          icon="search-outline"
          variant={variant}
          label={t('storePage.searchMenu')}
          onPress={() => navigation.navigate('MenuSearch', { storeId: store.id })}
        />
        <FavoriteButton store={store} variant={variant} />
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  solid: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  buttons: { height: TOP_BAR_HEIGHT, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
}));
