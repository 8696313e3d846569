import { STORAGE_KEYS } from '../constants/storageKeys';
import { mergeCartLine } from '../utils/cart';
import { createPersistedStore } from './persistedStore';

const EMPTY_CART = {
  store: null,
  lines: [],
  couponCode: null,
  usePoints: false,
  useCashback: false,
  scheduledFor: null,
};

const summarizeStore = ({ id, type, nameEn, nameAr, currency }) => ({ id, type, nameEn, nameAr, currency });

/** The cart holds the lines of one store. Adding a line from another store replaces it. */
export const useCartStore = createPersistedStore(
  (set) => ({
    ...EMPTY_CART,
    addLine: (store, line) =>
      set((state) =>
        state.store?.id === store.id
          ? { lines: mergeCartLine(state.lines, line) }
          : { ...EMPTY_CART, store: summarizeStore(store), lines: [line] },
      ),
    replaceCart: (store, lines) =>
      set({ ...EMPTY_CART, store: summarizeStore(store), lines: lines.reduce(mergeCartLine, []) }),
    setQuantity: (lineKey, qty) =>
      set((state) => {
        const lines = state.lines
          .map((line) => (line.key === lineKey ? { ...line, qty } : line))
          .filter((line) => line.qty > 0);
        return lines.length > 0 ? { lines } : EMPTY_CART;
      }),
    setOptions: (options) => set(options),
    clearCart: () => set(EMPTY_CART),
  }),
  { name: STORAGE_KEYS.cart, version: 1 },
);
