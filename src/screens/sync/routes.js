import {SyncQueueScreen} from './SyncQueueScreen';

export const syncRoutes = [{name: 'SyncQueue', component: SyncQueueScreen}];
