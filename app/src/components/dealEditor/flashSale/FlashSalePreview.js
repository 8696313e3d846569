import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildFlashSalePreview } from '../../../utils/deals/flashSaleForm';
import FlashSaleCard from '../../deals/FlashSaleCard';
import Art from '../../ui/Art';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import PreviewFrame from '../PreviewFrame';

export default function FlashSalePreview({ form, currency }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  return (
    <PreviewFrame>
      {values.item ? (
        <FlashSaleCard sale={buildFlashSalePreview(values, currency)} />
      ) : (
        <Card>
          <Row gap="md">
            <Art name="lightning" size={44} />
            <Text color="hint" grow>
              {t('dealEditor.previewNeedsItem')}
            </Text>
          </Row>
        </Card>
      )}
    </PreviewFrame>
  );
}
