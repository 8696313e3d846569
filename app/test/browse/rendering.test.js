import { screen } from '@testing-library/react-native';

import ItemPrice from '../../src/components/browse/ItemPrice';
import QuickAdd from '../../src/components/storePage/QuickAdd';
import { pressButton } from '../support/interactions';
import { buildStoreDetail, FALAFEL } from './fixtures';
import { renderStoreScreen } from './support';

// These wrap the real components, so that their calls count renders.
jest.mock('../../src/components/browse/ItemPrice', () =>
  jest.fn(jest.requireActual('../../src/components/browse/ItemPrice').default),
);
jest.mock('../../src/components/storePage/QuickAdd', () =>
  jest.fn(jest.requireActual('../../src/components/storePage/QuickAdd').default),
);

const listRenderedItemIds = (component) => component.mock.calls.map(([props]) => props.item.id);

test.each(['restaurant', 'grocery'])(
  'a quantity change in a %s re-renders only that stepper',
  async (type) => {
    await renderStoreScreen({ store: buildStoreDetail({ type }) });
    await screen.findByText('Falafel plate');
    ItemPrice.mockClear();
    QuickAdd.mockClear();

    await pressButton('Add Falafel plate');
    await pressButton('One more Falafel plate');

    expect(listRenderedItemIds(QuickAdd)).toEqual([FALAFEL.id, FALAFEL.id]);
    expect(listRenderedItemIds(ItemPrice)).toEqual([]);
  },
);
