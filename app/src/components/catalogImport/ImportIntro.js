import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import Button from '../controls/Button';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Screen from '../layout/Screen';
import EmptyState from '../states/EmptyState';
import SampleTable from './SampleTable';

const TIPS = [
  { key: 'formats', icon: 'documents', tone: 'info' },
  { key: 'preview', icon: 'eye', tone: 'primary' },
];

/** Explains what to upload, or why `failedImport` failed. */
export default function ImportIntro({ failedImport, onChooseFile }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  const getFailureMessage = ({ errorCode, errorRowNumber }) =>
    errorRowNumber
      ? t('catalogImport.failed.quotes', { row: errorRowNumber })
      : getErrorMessage({ code: errorCode });

  return (
    <Screen
      scroll
      title={t('catalogImport.title')}
      footer={<Button icon="folder-open" label={t('catalogImport.chooseFile')} onPress={onChooseFile} />}
    >
      {failedImport ? (
        <EmptyState
          illustration="warning"
          title={t('catalogImport.failed.title')}
          message={getFailureMessage(failedImport)}
        />
      ) : (
        <EmptyState
          illustration="clipboard"
          title={t('catalogImport.intro.title')}
          message={t('catalogImport.intro.message')}
        />
      )}
      <SampleTable />
      <RowGroup>
        {TIPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`catalogImport.tips.${key}.title`)}
            subtitle={t(`catalogImport.tips.${key}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
