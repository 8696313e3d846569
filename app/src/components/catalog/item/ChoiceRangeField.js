import { useTranslation } from 'react-i18next';

import QuantityStepper from '../../controls/QuantityStepper';
import Toggle from '../../controls/Toggle';
import ListRow from '../../data/ListRow';
import RowGroup from '../../data/RowGroup';

/** Edits how many of `optionCount` options a customer picks. A bound is shown only if it has several valid values. */
export default function ChoiceRangeField({ range, optionCount, onChange }) {
  const { t } = useTranslation();
  const isRequired = range.min > 0;

  const renderBound = (name, max) => (
    <ListRow title={t(`catalog.addons.${name}`)}>
      <QuantityStepper
        compact
        name={t(`catalog.addons.${name}`)}
        value={range[name]}
        min={1}
        max={max}
        onChange={(value) => onChange(name, value)}
      />
    </ListRow>
  );

  return (
    <RowGroup>
      <ListRow
        title={t('catalog.addons.required')}
        subtitle={t(isRequired ? 'catalog.addons.requiredHint' : 'catalog.addons.optionalHint')}
      >
        <Toggle
          label={t('catalog.addons.required')}
          value={isRequired}
          onChange={(isOn) => onChange('min', isOn ? 1 : 0)}
        />
      </ListRow>
      {optionCount > 1 && renderBound('max', optionCount)}
      {isRequired && range.max > 1 && renderBound('min', range.max)}
    </RowGroup>
  );
}
