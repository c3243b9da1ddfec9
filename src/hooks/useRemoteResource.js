import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback, useMemo} from 'react';
import {RemoteResource} from '../models/RemoteResource';
import {useBusinessStore} from './stores';

/**
 * Returns a `RemoteResource` of `fetchData(client)`, for an `observer` component. It loads when the
 * screen gains focus, on reconnection and, if `isLive`, when the business's data changes.
 * `fetchData` must be stable (a module function or from `useCallback`); a new one starts empty.
 */
export function useRemoteResource(fetchData, {isLive = false} = {}) {
  const {client, sync} = useBusinessStore();
  const resource = useMemo(
    () => new RemoteResource(() => fetchData(client)),
    [client, fetchData],
  );

  useFocusEffect(
    useCallback(() => {
      resource.load();
      return reaction(
        () => sync.isOnline && (isLive ? sync.revision : true),
        () => sync.isOnline && resource.load(),
      );
    }, [isLive, resource, sync]),
  );
  return resource;
}
