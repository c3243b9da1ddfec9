/** @import {Changes} from './schema' */

/** @returns {Promise<Changes>} */
export const getChanges = (client, cursor) => client.get('/changes', {cursor});

export const checkHealth = client =>
  client.get('/health').then(
    () => true,
    () => false,
  );
