import { screen } from '@testing-library/react-native';

import openApiDocument from '../../../server/openapi.json';
import { ownCatalogKeys } from '../../src/hooks/store/useOwnCatalog';
import englishTexts from '../../src/locales/en/catalogImport.json';
import CatalogImportScreen from '../../src/screens/store/catalog/CatalogImportScreen';
import { queryClient } from '../../src/services/queryClient';
import { buildFixture } from '../support/contract';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { adapters, advanceTime, server } from '../support/render';
import { PICKED_FILE, renderOperatorScreen } from './fixtures';

const IMPORT_PATH = '/my-store/imports/{import_id}';
const NAME_COLUMN = { letter: 'A', header: 'Name', samples: ['Tea'], field: 'name_en' };
const PRICE_COLUMN = { letter: 'B', header: 'Tarif', samples: ['12'], field: 'price' };
const REFUSED_ROW = buildFixture('ImportRowResponse', {
  rowNumber: 4,
  nameEn: 'Juice',
  refusal: { cause: 'several_prices', columnIndex: 1, value: '5/8', number: null },
});

const buildImport = (fields) =>
  buildFixture('CatalogImportResponse', {
    fileName: 'menu.csv',
    currency: 'EGP',
    status: 'previewed',
    columns: [NAME_COLUMN, PRICE_COLUMN],
    counts: { new: 3, changed: 1, unchanged: 0, refused: 1 },
    ...fields,
  });

async function finishWorkerStep(fields) {
  server.setRoutes({ [`GET ${IMPORT_PATH}`]: buildImport(fields) });
  await advanceTime(1000);
}

beforeEach(async () => {
  server.setRoutes({
    'POST /my-store/imports': buildImport({ status: 'reading' }),
    [`PUT ${IMPORT_PATH}/mapping`]: buildImport({ status: 'reading' }),
    [`POST ${IMPORT_PATH}/apply`]: buildImport({ status: 'applying' }),
    [`GET ${IMPORT_PATH}/rows`]: buildPage([REFUSED_ROW]),
  });
  adapters.filePicker.pickDocument.mockResolvedValue(PICKED_FILE);
  await renderOperatorScreen(CatalogImportScreen);
  await pressButton('Choose a file');
});

test('the preview gives a refused row its row, column and cause', async () => {
  await finishWorkerStep();

  expect(await screen.findByText('Row 4 · Column B · Tarif')).toBeOnTheScreen();
  expect(screen.getByText(/More than one price/)).toBeOnTheScreen();
});

test('an unrecognized column can be matched', async () => {
  await finishWorkerStep({
    errorCode: 'columns_missing',
    columns: [NAME_COLUMN, { ...PRICE_COLUMN, field: null }],
  });

  await pressButton('Match columns');
  await pressButton(/^Price/);
  await pressRadio(/Tarif/);
  await pressButton('Use these columns');

  expect(server.listRequestBodies(`PUT ${IMPORT_PATH}/mapping`)).toEqual([{ fields: ['name_en', 'price'] }]);
});

test('applying shows the share of items written', async () => {
  await finishWorkerStep();

  await pressButton('Import 4 items');
  await finishWorkerStep({ status: 'applying', appliedCount: 2 });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('a finished import still lists the rows to fix', async () => {
  await finishWorkerStep({ status: 'applied' });

  expect(screen.getByText('Your catalog is updated')).toBeOnTheScreen();
  expect(await screen.findByText('Juice')).toBeOnTheScreen();
});

test('a failed import explains its cause', async () => {
  await finishWorkerStep({ status: 'failed', errorCode: 'too_many_rows' });

  expect(screen.getByText(/up to 50,000 rows/)).toBeOnTheScreen();
});

test.each([
  ['RefusalCause', englishTexts.causes],
  ['ImportField', englishTexts.fields],
])('every %s has a text', (schemaName, texts) => {
  expect(Object.keys(texts)).toEqual(openApiDocument.components.schemas[schemaName].enum);
});

test('an import that ends after its screen has closed reloads the catalog', async () => {
  await finishWorkerStep();
  await pressButton('Import 4 items');
  await finishWorkerStep({ status: 'applying' });
  await screen.unmount();
  queryClient.setQueryData(ownCatalogKeys.sections, []);

  await finishWorkerStep({ status: 'applied' });

  expect(queryClient.getQueryState(ownCatalogKeys.sections).isInvalidated).toBe(true);
});
