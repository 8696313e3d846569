import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/format';
import Button from '../controls/Button';
import StatTiles from '../data/StatTiles';
import Screen from '../layout/Screen';
import EmptyState from '../states/EmptyState';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import ImportRowList from './ImportRowList';

export default function ImportResult({ catalogImport, onDone }) {
  const { t } = useTranslation();
  const { counts } = catalogImport;

  const header = (
    <Column gap="sm">
      <EmptyState
        illustration="party"
        title={t('catalogImport.done.title')}
        message={t('catalogImport.done.message')}
      />
      <StatTiles
        stats={['new', 'changed', 'refused'].map((outcome) => ({
          label: t(`catalogImport.outcomes.${outcome}`),
          value: formatNumber(counts[outcome]),
        }))}
      />
      {counts.refused > 0 && <Notice icon="build" message={t('catalogImport.done.fixRows')} />}
    </Column>
  );

  return (
    <Screen
      title={t('catalogImport.title')}
      footer={<Button label={t('catalogImport.done.action')} onPress={onDone} />}
    >
      <ImportRowList catalogImport={catalogImport} outcome="refused" header={header} emptyState={null} />
    </Screen>
  );
}
