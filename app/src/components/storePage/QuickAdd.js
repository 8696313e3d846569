import { useTranslation } from 'react-i18next';

import { floatingShadow, radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useAddToCart } from '../../hooks/browse/useAddToCart';
import { useFormat } from '../../hooks/core/useFormat';
import { useCartStore } from '../../state/cartStore';
import { buildCartLine, countUnits } from '../../utils/cart';
import QuantityStepper from '../controls/QuantityStepper';
import Touchable from '../controls/Touchable';
import Column from '../ui/Column';
import Icon from '../ui/Icon';

const listItemLines = (cart, itemId) => cart.lines.filter((line) => line.itemId === itemId);

/**
 * The add button or quantity stepper of an item. `style` positions it over the item's photo. It alone subscribes
 * to the cart, so a quantity change re-renders nothing else in the list.
 */
export default function QuickAdd({ store, item, style, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getTranslation } = useFormat();
  const addToCart = useAddToCart();
  const unitCount = useCartStore((cart) => countUnits(listItemLines(cart, item.id)));
  const name = getTranslation(item);

  function addFirstUnit() {
    if (item.addonGroups.length > 0) onOpen(item);
    else addToCart(store, buildCartLine({ item }));
  }

  /** An item can be in several lines with different add-ons; the newest line changes. */
  function changeUnitCount(newUnitCount) {
    const cart = useCartStore.getState();
    const line = listItemLines(cart, item.id).at(-1);
    if (line) cart.setQuantity(line.key, line.qty + newUnitCount - unitCount);
  }

  if (!item.inStock) return null;
  return (
    <Column style={[styles.overlay, style]}>
      {unitCount > 0 ? (
        <QuantityStepper compact name={name} value={unitCount} onChange={changeUnitCount} />
      ) : (
        <Touchable
          aria-label={t('storePage.quickAdd', { name })}
          hitSlop={6}
          style={styles.addButton}
          onPress={addFirstUnit}
        >
          <Icon name="add" color="primary" />
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { position: 'absolute', justifyContent: 'flex-end', padding: 6, pointerEvents: 'box-none' },
  addButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
