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
  // The `{ storeId, startsAt }` chosen for a store that has no line in the cart.
  pendingSlot: null,
};

const summarizeStore = ({ id, type, nameEn, nameAr, currency }) => ({ id, type, nameEn, nameAr, currency });
const buildPendingSlot = (storeId, startsAt) => (startsAt === null ? null : { storeId, startsAt });

/** Returns the start of the slot chosen for `storeId`, or null for delivery now. */
function selectScheduledTime({ store, scheduledFor, pendingSlot }, storeId) {
  if (store?.id === storeId) return scheduledFor;
  const isPending = pendingSlot?.storeId === storeId && Date.parse(pendingSlot.startsAt) > Date.now();
  return isPending ? pendingSlot.startsAt : null;
}

/** The cart holds the lines of one store. Adding a line from another store replaces it. */
export const useCartStore = createPersistedStore(
  (set) => ({
    ...EMPTY_CART,
    addLine: (store, line) =>
      set((state) =>
        state.store?.id === store.id
          ? { lines: mergeCartLine(state.lines, line) }
          : {
              ...EMPTY_CART,
              store: summarizeStore(store),
              lines: [line],
              scheduledFor: selectScheduledTime(state, store.id),
            },
      ),
    replaceCart: (store, lines) =>
      set({ ...EMPTY_CART, store: summarizeStore(store), lines: lines.reduce(mergeCartLine, []) }),
    setQuantity: (lineKey, qty) =>
      set((state) => {
        const lines = state.lines
          .map((line) => (line.key === lineKey ? { ...line, qty } : line))
          .filter((line) => line.qty > 0);
        if (lines.length > 0) return { lines };
        return { ...EMPTY_CART, pendingSlot: buildPendingSlot(state.store?.id, state.scheduledFor) };
      }),
    setScheduledTime: (storeId, startsAt) =>
      set((state) =>
        state.store?.id === storeId
          ? { scheduledFor: startsAt }
          : { pendingSlot: buildPendingSlot(storeId, startsAt) },
      ),
    setOptions: (options) => set(options),
    clearCart: () => set(EMPTY_CART),
  }),
  { name: STORAGE_KEYS.cart, version: 1 },
);

export const useScheduledTime = (storeId) => useCartStore((cart) => selectScheduledTime(cart, storeId));
