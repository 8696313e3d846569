import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CUISINE_ART } from '../../../constants/art';
import { CUISINES_BY_STORE_TYPE } from '../../../constants/storeCuisines';
import { toggleElement } from '../../../utils/lists';
import Chip from '../../controls/Chip';
import Row from '../../ui/Row';

export default function CuisinesField({ form, storeType }) {
  const { t } = useTranslation();
  const {
    field: { value: cuisines, onChange },
  } = useController({ control: form.control, name: 'cuisines' });
  const options = [...new Set([...CUISINES_BY_STORE_TYPE[storeType], ...cuisines])];

  // Past the limit, the new choice replaces the oldest.
  function toggleCuisine(cuisine) {
    onChange(toggleElement(cuisines, cuisine).slice(-form.rulesByField.cuisines.maxItems));
  }

  return (
    <Row wrap>
      {options.map((cuisine) => (
        <Chip
          key={cuisine}
          role="checkbox"
          art={CUISINE_ART[cuisine]}
          label={t(`common.cuisines.${cuisine}`)}
          selected={cuisines.includes(cuisine)}
          onPress={() => toggleCuisine(cuisine)}
        />
      ))}
    </Row>
  );
}
