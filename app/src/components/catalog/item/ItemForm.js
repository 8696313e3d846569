import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsUploadingPhoto } from '../../../hooks/files/usePhotoUpload';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useDeleteItem, useSaveItem } from '../../../hooks/store/useOwnCatalog';
import { showToast } from '../../../state/overlayStore';
import Toggle from '../../controls/Toggle';
import ListRow from '../../data/ListRow';
import BilingualFields from '../../editors/BilingualFields';
import FormCard from '../../editors/FormCard';
import PhotoField from '../../editors/PhotoField';
import SubmitFooter from '../../editors/SubmitFooter';
import FormField from '../../forms/FormField';
import Screen from '../../layout/Screen';
import Card from '../../ui/Card';
import Notice from '../../ui/Notice';
import DeleteButton from '../DeleteButton';
import AddonGroupsField from './AddonGroupsField';
import SectionField from './SectionField';

const TEXT_FIELD_NAMES = ['nameEn', 'nameAr', 'descriptionEn', 'descriptionAr', 'price', 'sku'];

function buildDefaultValues(item, sectionId) {
  return {
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, item?.[name] ?? ''])),
    sectionId: item?.sectionId ?? sectionId ?? null,
    photo: item?.photoId ? { id: item.photoId, url: item.photoUrl } : null,
    inStock: item?.inStock ?? true,
    addonGroups: item?.addonGroups ?? [],
  };
}

/** Edits `item`, or creates one in `defaultSectionId` if it is omitted. */
export default function ItemForm({ title, store, sections, item, defaultSectionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveItem = useSaveItem();
  const deleteItem = useDeleteItem();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useApiForm({
    schemaName: 'ItemInput',
    defaultValues: buildDefaultValues(item, defaultSectionId ?? sections[0]?.id),
    fieldsByErrorCode: { sku_taken: 'sku' },
  });
  useDiscardGuard(form.hasUnsavedChanges && !deleteItem.isPending && !deleteItem.isSuccess);

  function closeWithToast(message) {
    showToast({ message });
    navigation.goBack();
  }

  async function saveValues({ photo, ...values }) {
    await saveItem.mutateAsync({ id: item?.id, photoId: photo?.id ?? null, ...values });
    closeWithToast(t('common.saved'));
  }

  return (
    <Screen
      scroll
      title={title}
      footer={
        <SubmitFooter
          form={form}
          label={t('catalog.item.save')}
          disabled={isUploadingPhoto}
          onSubmit={saveValues}
        />
      }
    >
      {store.type === 'pharmacy' && (
        <Notice tone="info" icon="information-circle" message={t('storeProfile.application.pharmacyRule')} />
      )}
      <Card padded={false}>
        <Controller
          control={form.control}
          name="photo"
          render={({ field }) => (
            <PhotoField url={field.value?.url} storeType={store.type} onChange={field.onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="inStock"
          render={({ field }) => (
            <ListRow
              title={t('catalog.fields.inStock')}
              subtitle={t(field.value ? 'catalog.fields.inStockHint' : 'catalog.fields.soldOutHint')}
            >
              <Toggle label={t('catalog.fields.inStock')} value={field.value} onChange={field.onChange} />
            </ListRow>
          )}
        />
      </Card>
      <FormCard icon="pricetag" title={t('catalog.item.basics')} hint={t('catalog.item.basicsHint')}>
        <BilingualFields form={form} />
        <FormField form={form} name="price" currency={store.currency} label={t('catalog.fields.price')} />
        <SectionField form={form} sections={sections} />
      </FormCard>
      <AddonGroupsField form={form} currency={store.currency} />
      <FormCard
        icon="document-text"
        tone="info"
        title={t('catalog.item.more')}
        hint={t('catalog.item.moreHint')}
      >
        <BilingualFields isOptional multiline form={form} name="description" />
        <FormField
          form={form}
          name="sku"
          icon="barcode-outline"
          direction="ltr"
          label={t('catalog.fields.sku')}
          hint={t('catalog.fields.skuHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormCard>
      {item && (
        <DeleteButton
          keyPrefix="catalog.item"
          entity={item}
          mutation={deleteItem}
          onDeleted={() => closeWithToast(t('catalog.item.deleted'))}
        />
      )}
    </Screen>
  );
}
