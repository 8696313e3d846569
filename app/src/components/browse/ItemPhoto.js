import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { calculateSavingPercent } from '../../utils/money';
import Photo from '../ui/Photo';
import Tag from '../ui/Tag';

/** An item's square photo, marked if the item is on sale or sold out. */
export default function ItemPhoto({ item, storeType, size }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const salePercent = item.flashSale ? calculateSavingPercent(item.price, item.flashSale.salePrice) : 0;

  return (
    <Photo
      url={item.photoUrl}
      storeType={storeType}
      artSize={Math.min(size / 2, 64)}
      style={[styles.photo, { width: size, height: size }]}
    >
      {item.inStock && salePercent > 0 && (
        <Tag
          filled
          icon="flash"
          label={t('browse.percent', { percent: salePercent })}
          style={styles.saleTag}
        />
      )}
      {!item.inStock && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Tag filled label={t('browse.soldOut')} style={styles.soldOutTag} />
        </View>
      )}
    </Photo>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  photo: { borderRadius: radius.control },
  saleTag: { position: 'absolute', top: 6, start: 6, gap: 2, paddingHorizontal: 5, paddingVertical: 1 },
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.disabledOverlay },
  soldOutTag: { backgroundColor: colors.inkFill },
}));
