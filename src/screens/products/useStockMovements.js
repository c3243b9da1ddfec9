import {useCallback, useState} from 'react';
import {useBusinessStore} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {useRemoteResource} from '../../hooks/useRemoteResource';
import {listStockMovements} from '../../services/api/productReports';

/** A variation's ledger: the live first page, followed by the older pages loaded on request. */
export function useStockMovements(productId, variationId) {
  const {client} = useBusinessStore();
  const fetchPage = useCallback(
    (apiClient, cursor) =>
      listStockMovements(apiClient, productId, variationId, cursor),
    [productId, variationId],
  );
  const resource = useRemoteResource(fetchPage, {isLive: true});
  const [olderPagesByCursor, setOlderPagesByCursor] = useState({});

  // A new movement changes the first page's cursor, which drops the older pages and leaves no gap.
  const pages = [];
  for (
    let page = resource.data;
    page;
    page = olderPagesByCursor[page.nextCursor]
  ) {
    pages.push(page);
  }
  const nextCursor = pages.at(-1)?.nextCursor;
  const olderPage = useAction(async () => {
    const page = await fetchPage(client, nextCursor);
    setOlderPagesByCursor({...olderPagesByCursor, [nextCursor]: page});
  });

  return {
    resource,
    movements: pages.flatMap(page => page.items),
    hasOlderPage: Boolean(nextCursor),
    olderPage,
  };
}
