import { useState } from 'react';

import DealEditor from '../../../components/dealEditor/DealEditor';
import FlashSalePreview from '../../../components/dealEditor/flashSale/FlashSalePreview';
import ItemCard from '../../../components/dealEditor/flashSale/ItemCard';
import PriceCard from '../../../components/dealEditor/flashSale/PriceCard';
import PeriodCard from '../../../components/dealEditor/PeriodCard';
import { dealPaths } from '../../../hooks/deals/useManagedDeals';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { getServerTime } from '../../../services/serverClock';
import { buildDefaultFlashSale, buildFlashSaleInput } from '../../../utils/deals/flashSaleForm';

/** `sale` is omitted for a new one. The item of an existing sale cannot change. */
export default function FlashSaleEditorScreen({ route }) {
  const { city, sale } = route.params;
  const [defaultValues] = useState(() => sale ?? buildDefaultFlashSale(getServerTime()));
  const form = useApiForm({
    schemaName: 'FlashSaleInput',
    defaultValues,
    fieldsByErrorCode: { flash_price_too_high: 'salePrice', flash_sale_overlap: 'endsAt' },
  });

  return (
    <DealEditor
      dealType="flashSales"
      path={dealPaths.flashSales(city.id)}
      deal={sale}
      form={form}
      buildInput={buildFlashSaleInput}
    >
      <FlashSalePreview form={form} currency={city.currency} />
      {!sale && <ItemCard form={form} cityId={city.id} />}
      <PriceCard form={form} currency={city.currency} sale={sale} />
      <PeriodCard form={form} city={city} />
    </DealEditor>
  );
}
