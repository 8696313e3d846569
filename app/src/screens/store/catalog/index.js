import CatalogImportScreen from './CatalogImportScreen';
import CatalogScreen from './CatalogScreen';
import ItemEditorScreen from './ItemEditorScreen';
import SectionsScreen from './SectionsScreen';

export const catalogScreens = {
  Catalog: CatalogScreen,
  CatalogImport: CatalogImportScreen,
  CatalogSections: SectionsScreen,
  ItemEditor: ItemEditorScreen,
};
