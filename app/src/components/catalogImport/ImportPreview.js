import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplyImport } from '../../hooks/store/useCatalogImport';
import { countWrites } from '../../utils/catalog/imports';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Screen from '../layout/Screen';
import EmptyState from '../states/EmptyState';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import ImportRowList from './ImportRowList';
import MappingSheet from './MappingSheet';
import OutcomeTabs from './OutcomeTabs';

const OUTCOMES_BY_URGENCY = ['refused', 'changed', 'new'];

export default function ImportPreview({ catalogImport, onChooseFile }) {
  const { t } = useTranslation();
  const { id, fileName, sheetName, columns, counts, errorCode } = catalogImport;
  const applyImport = useApplyImport(id);
  const [outcome, setOutcome] = useState(OUTCOMES_BY_URGENCY.find((name) => counts[name] > 0) ?? 'changed');
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const needsMapping = errorCode === 'columns_missing';
  const writeCount = countWrites(counts);

  const openMapping = () => setIsMappingOpen(true);
  const describeCount = (key, count) =>
    count > 0 && t(`catalogImport.${key}`, { count, formattedCount: formatNumber(count) });
  const omissions = joinDetails(
    describeCount('skippedCount', counts.refused),
    describeCount('unchangedCount', counts.unchanged),
  );

  const fileSummary = (
    <>
      <RowGroup>
        <ListRow
          icon="document-text"
          tone="success"
          title={fileName}
          subtitle={t('catalogImport.chooseAnotherFile')}
          onPress={onChooseFile}
        />
        {!needsMapping && (
          <ListRow
            icon="git-compare"
            tone="info"
            title={t('catalogImport.mapping.title')}
            subtitle={joinDetails(...columns.map(({ field }) => field && t(`catalogImport.fields.${field}`)))}
            onPress={openMapping}
          />
        )}
      </RowGroup>
      {sheetName !== null && <Notice icon="layers" message={t('catalogImport.sheet', { name: sheetName })} />}
    </>
  );

  const footer = needsMapping ? (
    <Button label={t('catalogImport.mapping.title')} onPress={openMapping} />
  ) : (
    <>
      {omissions !== '' && (
        <Text variant="caption" color="hint" align="center">
          {omissions}
        </Text>
      )}
      <Button
        label={describeCount('apply', writeCount) || t('catalogImport.nothingToImport')}
        disabled={writeCount === 0}
        loading={applyImport.isPending}
        onPress={applyImport.mutate}
      />
    </>
  );

  return (
    <Screen scroll={needsMapping} title={t('catalogImport.previewTitle')} footer={footer}>
      {needsMapping ? (
        <>
          {fileSummary}
          <EmptyState
            illustration="magnifier"
            title={t('catalogImport.mapping.needed')}
            message={t('errors.columns_missing')}
          />
        </>
      ) : (
        <ImportRowList
          catalogImport={catalogImport}
          outcome={outcome}
          header={
            <Column gap="sm">
              {fileSummary}
              <OutcomeTabs counts={counts} value={outcome} onChange={setOutcome} />
            </Column>
          }
          emptyState={<EmptyState illustration="checkMark" title={t(`catalogImport.empty.${outcome}`)} />}
        />
      )}
      {isMappingOpen && (
        <MappingSheet catalogImport={catalogImport} onClose={() => setIsMappingOpen(false)} />
      )}
    </Screen>
  );
}
