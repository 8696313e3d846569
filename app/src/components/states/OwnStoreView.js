import { useOwnStore } from '../../hooks/store/useOwnStore';
import PaddedQueryView from './PaddedQueryView';

/** Renders `children(store)` for the operator's store, or its loading, offline or error state. */
export default function OwnStoreView({ skeleton, children }) {
  const storeQuery = useOwnStore();
  if (storeQuery.data) return children(storeQuery.data);
  return <PaddedQueryView query={storeQuery} skeleton={skeleton} />;
}
