import { useState } from 'react';

import ImportIntro from '../../../components/catalogImport/ImportIntro';
import ImportPreview from '../../../components/catalogImport/ImportPreview';
import ImportProgress from '../../../components/catalogImport/ImportProgress';
import ImportResult from '../../../components/catalogImport/ImportResult';
import { useCatalogImport, useCreateImport } from '../../../hooks/store/useCatalogImport';
import { countWrites } from '../../../utils/catalog/imports';

export default function CatalogImportScreen({ navigation }) {
  const [importId, setImportId] = useState(null);
  const upload = useCreateImport(setImportId);
  const { data: catalogImport, error } = useCatalogImport(importId);
  const chooseFile = () => upload.mutate();

  if (upload.progress !== null) return <ImportProgress step="uploading" fraction={upload.progress} />;

  switch (catalogImport?.status) {
    case 'reading':
      return <ImportProgress step="reading" error={error} />;
    case 'previewed':
      return <ImportPreview catalogImport={catalogImport} onChooseFile={chooseFile} />;
    case 'applying':
      return (
        <ImportProgress
          step="applying"
          fraction={catalogImport.appliedCount / countWrites(catalogImport.counts)}
          error={error}
        />
      );
    case 'applied':
      return <ImportResult catalogImport={catalogImport} onDone={navigation.goBack} />;
    default:
      return <ImportIntro failedImport={catalogImport} onChooseFile={chooseFile} />;
  }
}
