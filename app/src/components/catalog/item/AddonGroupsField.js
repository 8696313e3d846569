import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { useListField } from '../../../hooks/forms/useListField';
import { EMPTY_GROUP } from '../../../utils/catalog/addons';
import { joinDetails } from '../../../utils/text';
import Button from '../../controls/Button';
import ListRow from '../../data/ListRow';
import RowGroup from '../../data/RowGroup';
import FormCard from '../../editors/FormCard';
import AddonGroupSheet from './AddonGroupSheet';

/** The `addonGroups` field of `form`. */
export default function AddonGroupsField({ form, currency }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const groups = useListField(form, 'addonGroups');

  return (
    <FormCard icon="options" tone="warning" title={t('catalog.addons.title')} hint={t('catalog.addons.hint')}>
      {groups.entries.length > 0 && (
        <RowGroup>
          {groups.entries.map((group, index) => (
            <ListRow
              key={index}
              title={joinDetails(
                getTranslation(group),
                t(group.min > 0 ? 'catalog.addons.required' : 'catalog.addons.optional'),
              )}
              subtitle={joinDetails(...group.options.map((option) => getTranslation(option)))}
              onPress={() => groups.editEntry(index)}
            />
          ))}
        </RowGroup>
      )}
      {groups.canAddEntry && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t('catalog.addons.addGroup')}
          onPress={() => groups.addEntry(EMPTY_GROUP)}
        />
      )}
      {groups.draft && <AddonGroupSheet group={groups.draft} currency={currency} {...groups.sheetProps} />}
    </FormCard>
  );
}
