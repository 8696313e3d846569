import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAddToCart } from '../../hooks/browse/useAddToCart';
import { useFormat } from '../../hooks/core/useFormat';
import { useIsNarrowWindow } from '../../hooks/core/useIsNarrowWindow';
import inputRules from '../../services/generated/inputRules.json';
import { isGroupIncomplete, listSelectedOptions, toggleOption } from '../../utils/browse/addons';
import { buildCartLine, calculateSubtotal } from '../../utils/cart';
import ItemPrice from '../browse/ItemPrice';
import Button from '../controls/Button';
import QuantityStepper from '../controls/QuantityStepper';
import SaleCountdown from '../deals/SaleCountdown';
import TextField from '../forms/TextField';
import Sheet from '../overlays/Sheet';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Text from '../ui/Text';
import AddonGroupCard from './AddonGroupCard';

const MAX_NOTE_LENGTH = inputRules.CartLineInput.note.maxLength;
const PHOTO_HEIGHT_RATIOS = { compact: 0.25, large: 0.34 };
// Keeps a group that is scrolled into view below the sheet's close button.
const SCROLL_MARGIN = 160;
const MAX_TOTAL_LENGTH_FOR_FULL_LABEL = 9;

export default function ItemSheet({ store, item, onClose }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const { height: windowHeight } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const addToCart = useAddToCart();
  const [optionIds, setOptionIds] = useState([]);
  const [note, setNote] = useState('');
  const [qty, setQty] = useState(1);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const groupOffsets = useRef(new Map());

  const { addonGroups, currency, flashSale } = item;
  const options = addonGroups.flatMap((group) => listSelectedOptions(group, optionIds));
  const line = buildCartLine({ item, options, note, qty });
  const hasLargePhoto = Boolean(item.photoUrl) && addonGroups.length === 0;
  const photoHeight = windowHeight * PHOTO_HEIGHT_RATIOS[hasLargePhoto ? 'large' : 'compact'];
  const total = formatPrice(calculateSubtotal([line]), currency);
  const hasShortLabel = isNarrowWindow || total.length > MAX_TOTAL_LENGTH_FOR_FULL_LABEL;
  const description = getTranslation(item, 'description');

  async function submitLine() {
    setIsSubmitted(true);
    const incompleteGroup = addonGroups.find((group) => isGroupIncomplete(group, optionIds));
    if (incompleteGroup) {
      notificationAsync(NotificationFeedbackType.Error);
      scrollRef.current.scrollTo({
        y: Math.max(0, groupOffsets.current.get(incompleteGroup.id) - SCROLL_MARGIN),
      });
    } else if (await addToCart(store, line)) {
      onClose();
    }
  }

  const photo = (
    <Photo
      url={item.photoUrl}
      size="detail"
      storeType={store.type}
      artSize={85}
      style={{ height: photoHeight }}
    />
  );
  const footer = item.inStock ? (
    <Row>
      <QuantityStepper name={getTranslation(item)} value={qty} min={1} onChange={setQty} />
      <Button
        grow
        label={t(hasShortLabel ? 'common.add' : 'storePage.item.addToCart')}
        value={total}
        onPress={submitLine}
      />
    </Row>
  ) : (
    <Button disabled label={t('browse.soldOut')} />
  );

  return (
    <Sheet
      title={getTranslation(item)}
      hero={photo}
      footer={footer}
      scrollRef={scrollRef}
      hasUnsavedChanges={line.note !== ''}
      onClose={onClose}
    >
      <Column>
        <Row gap="xs" justify="space-between" wrap>
          <Text role="heading" variant="title">
            {getTranslation(item)}
          </Text>
          <ItemPrice item={item} variant="title" />
        </Row>
        {description !== '' && <Text color="hint">{description}</Text>}
      </Column>
      {flashSale && item.inStock && (
        <Notice
          tone="primary"
          art="lightning"
          message={t('storePage.item.flashSale', { remaining: flashSale.remainingCount })}
        >
          <SaleCountdown endsAt={flashSale.endsAt} />
        </Notice>
      )}
      {item.inStock &&
        addonGroups.map((group) => (
          <AddonGroupCard
            key={group.id}
            group={group}
            currency={currency}
            optionIds={optionIds}
            hasError={isSubmitted && isGroupIncomplete(group, optionIds)}
            onToggle={(option) => setOptionIds(toggleOption(optionIds, group, option))}
            onLayout={({ nativeEvent }) => groupOffsets.current.set(group.id, nativeEvent.layout.y)}
          />
        ))}
      {item.inStock && (
        <TextField
          hideLabel
          showCount
          icon="create-outline"
          label={t('storePage.item.note')}
          placeholder={t('storePage.item.note')}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          onChangeText={setNote}
        />
      )}
    </Sheet>
  );
}
