/** @import {Profile, SessionPublic, SignInRequest, SignUpRequest} from './schema' */

/**
 * @param {SignUpRequest} request
 * @returns {Promise<SessionPublic>}
 */
export const signUp = (client, request) => client.post('/auth/signup', request);

/**
 * @param {SignInRequest} request
 * @returns {Promise<SessionPublic>}
 */
export const signIn = (client, request) => client.post('/auth/signin', request);

export const signOut = client => client.post('/auth/signout');

/** @returns {Promise<Profile>} */
export const getProfile = client => client.get('/auth/profile');
