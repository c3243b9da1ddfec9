import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback, useMemo} from 'react';
import {useBusinessStore} from './stores';
import {PagedResource} from '../models/PagedResource';

/** Returns a `PagedResource` that loads on focus and on reconnection. `fetchPage` must be stable. */
export function usePagedResource(fetchPage) {
  const {sync} = useBusinessStore();
  const resource = useMemo(() => new PagedResource(fetchPage), [fetchPage]);

  useFocusEffect(
    useCallback(() => {
      resource.load();
      return reaction(
        () => sync.isOnline,
        isOnline => isOnline && resource.load(),
      );
    }, [resource, sync]),
  );
  return resource;
}
