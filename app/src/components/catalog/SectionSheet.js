import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../hooks/forms/useApiForm';
import { useDeleteSection, useSaveSection } from '../../hooks/store/useOwnCatalog';
import BilingualFields from '../editors/BilingualFields';
import SubmitFooter from '../editors/SubmitFooter';
import Sheet from '../overlays/Sheet';
import Text from '../ui/Text';
import DeleteButton from './DeleteButton';

/** Renames `section`, or creates one if it is omitted. */
export default function SectionSheet({ section, onSaved, onClose }) {
  const { t } = useTranslation();
  const saveSection = useSaveSection();
  const deleteSection = useDeleteSection();
  const form = useApiForm({
    schemaName: 'SectionInput',
    defaultValues: { nameEn: section?.nameEn ?? '', nameAr: section?.nameAr ?? '' },
  });

  async function saveNames(names) {
    const savedSection = await saveSection.mutateAsync({ id: section?.id, ...names });
    onSaved?.(savedSection);
    onClose();
  }

  return (
    <Sheet
      title={t(section ? 'catalog.sections.edit' : 'catalog.sections.add')}
      footer={<SubmitFooter form={form} label={t('catalog.sections.save')} onSubmit={saveNames} />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
    >
      <BilingualFields form={form} />
      {section?.itemCount > 0 && (
        <Text variant="caption" color="hint">
          {t('catalog.sections.deleteHint')}
        </Text>
      )}
      {section?.itemCount === 0 && (
        <DeleteButton
          keyPrefix="catalog.sections"
          entity={section}
          mutation={deleteSection}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}
