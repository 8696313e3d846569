import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeImportMapping } from '../../hooks/store/useCatalogImport';
import { assignColumn } from '../../utils/catalog/imports';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import OptionSheet from '../forms/OptionSheet';
import Sheet from '../overlays/Sheet';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const FIELDS = [
  'name_en',
  'name_ar',
  'price',
  'section_en',
  'section_ar',
  'description_en',
  'description_ar',
  'in_stock',
  'sku',
  'item_id',
];
const UNMAPPED_INDEX = -1;

export default function MappingSheet({ catalogImport: { id, columns }, onClose }) {
  const { t } = useTranslation();
  const changeMapping = useChangeImportMapping(id);
  const [fields, setFields] = useState(columns.map((column) => column.field));
  const [editedField, setEditedField] = useState(null);

  const getColumnName = ({ header, letter }) => header || t('catalogImport.column', { letter });
  const columnOptions = [
    { value: UNMAPPED_INDEX, label: t('catalogImport.mapping.none') },
    ...columns.map((column, value) => ({
      value,
      label: getColumnName(column),
      description: joinDetails(...column.samples),
    })),
  ];

  function renderField(field) {
    const column = columns[fields.indexOf(field)];
    return (
      <ListRow
        key={field}
        leading={
          <Icon
            name={column ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={column ? 'success' : 'hint'}
          />
        }
        title={t(`catalogImport.fields.${field}`)}
        subtitle={
          column ? joinDetails(getColumnName(column), column.samples[0]) : t('catalogImport.mapping.none')
        }
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <Sheet
      title={t('catalogImport.mapping.title')}
      footer={
        <Button
          label={t('catalogImport.mapping.confirm')}
          loading={changeMapping.isPending}
          onPress={() => changeMapping.mutate(fields)}
        />
      }
      hasUnsavedChanges={columns.some((column, index) => column.field !== fields[index])}
      onClose={onClose}
    >
      <Text color="secondary">{t('catalogImport.mapping.message')}</Text>
      <RowGroup>{FIELDS.map(renderField)}</RowGroup>
      {editedField !== null && (
        <OptionSheet
          title={t(`catalogImport.fields.${editedField}`)}
          options={columnOptions}
          value={fields.indexOf(editedField)}
          onChange={(columnIndex) => setFields(assignColumn(fields, editedField, columnIndex))}
          onClose={() => setEditedField(null)}
        />
      )}
    </Sheet>
  );
}
