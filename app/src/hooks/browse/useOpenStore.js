import { useNavigation } from '@react-navigation/native';

/** Returns `openStore(store, itemId)`, which opens the store's page and, if given, that item's sheet. */
export function useOpenStore() {
  const navigation = useNavigation();
  return (store, itemId) =>
    navigation.navigate('Store', { storeId: store.id, storeType: store.type, itemId });
}
