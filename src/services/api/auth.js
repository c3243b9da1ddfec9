/** @import {ForgotPasswordRequest, Profile, ResetPasswordRequest, SessionPublic, SignInRequest, SignUpRequest} from './schema' */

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

export const signOutEverywhere = client =>
  client.post('/auth/signout-everywhere');

/** @param {ForgotPasswordRequest} request */
export const requestPasswordReset = (client, request) =>
  client.post('/auth/forgot-password', request);

/**
 * @param {ResetPasswordRequest} request
 * @returns {Promise<SessionPublic>}
 */
export const resetPassword = (client, request) =>
  client.post('/auth/reset-password', request);
