import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import inputRules from '../../services/generated/inputRules.json';
import { useCheckoutStore } from '../../state/checkoutStore';
import ListRow from '../data/ListRow';
import OptionSheet from '../forms/OptionSheet';

const POLICIES = inputRules.GoodsOrderInput.missingItemPolicy.enum;

export default function MissingItemRow() {
  const { t } = useTranslation();
  const { missingItemPolicy, setChoices } = useCheckoutStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t('checkout.missingItem.title')}
        subtitle={t(`checkout.missingItem.${missingItemPolicy}.label`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('checkout.missingItem.title')}
          options={POLICIES.map((value) => ({
            value,
            label: t(`checkout.missingItem.${value}.label`),
            description: t(`checkout.missingItem.${value}.description`),
          }))}
          value={missingItemPolicy}
          onChange={(value) => setChoices({ missingItemPolicy: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
