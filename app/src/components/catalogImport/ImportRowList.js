import { useImportRows } from '../../hooks/store/useCatalogImport';
import QueryList from '../states/QueryList';
import ImportRowCard from './ImportRowCard';

export default function ImportRowList({ catalogImport, outcome, ...listProps }) {
  const { id, columns, currency } = catalogImport;
  return (
    <QueryList
      query={useImportRows(id, outcome)}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowCard row={item} columns={columns} currency={currency} />}
      gap="sm"
      {...listProps}
    />
  );
}
