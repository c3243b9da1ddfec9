import {action, makeObservable, observableRef} from 'mobx';
import * as accountApi from '../services/api/account';
import {ApiClient} from '../services/api/ApiClient';
import * as authApi from '../services/api/auth';
import * as businessApi from '../services/api/business';
import * as teamApi from '../services/api/team';
import {BusinessStore} from './BusinessStore';
import {OrphanedOutboxStore} from './OrphanedOutboxStore';

const PROFILE_KEY = 'profile';

export class SessionStore {
  /** `{user, member, business}`, or null when signed out. */
  profile = null;
  /** The data of the user's business, or null when signed out or without a business. */
  businessStore = null;
  /** An `OrphanedOutboxStore`, or null when signed out. */
  orphanedOutboxes = null;
  /** The email of a session that the server ended, for the sign-in screen. */
  endedSessionEmail = null;
  isSessionEndExpected = false;
  isStopped = false;

  constructor(root) {
    this.root = root;
    this.client = new ApiClient(root.services);
    makeObservable(this, {
      profile: observableRef,
      businessStore: observableRef,
      orphanedOutboxes: observableRef,
      endedSessionEmail: observableRef,
      setState: action,
    });
  }

  get unsentEntryCount() {
    return this.businessStore?.sync.outbox.entries.length ?? 0;
  }

  setState(state) {
    Object.assign(this, state);
  }

  /** Also keeps a business that is still loading from starting. */
  async stop() {
    this.isStopped = true;
    await this.businessStore?.stop();
  }

  async restore() {
    const [token, profile] = await Promise.all([
      this.root.services.keychain.getToken(),
      this.root.storage.read(PROFILE_KEY),
    ]);
    // The iOS keychain outlives an uninstall, so a token without a profile is not a session.
    if (token && profile) {
      this.setToken(token);
      await this.applyProfile(profile);
      // Offline, the saved profile serves until the next start.
      Promise.allSettled([
        this.refreshProfile().then(() => this.syncLanguage()),
      ]);
    }
  }

  async signUp(request) {
    const language = this.root.preferences.language;
    await this.startSession(
      await authApi.signUp(this.client, {...request, language}),
    );
  }

  async signIn(request) {
    await this.startSession(await authApi.signIn(this.client, request));
  }

  requestPasswordReset(email) {
    const {language} = this.root.preferences;
    return authApi.requestPasswordReset(this.client, {email, language});
  }

  async resetPassword(request) {
    await this.startSession(await authApi.resetPassword(this.client, request));
  }

  async createBusiness(request) {
    await businessApi.createBusiness(this.client, request);
    await this.refreshProfile();
  }

  async joinBusiness(code) {
    await teamApi.acceptInvite(this.client, code);
    await this.refreshProfile();
  }

  async updateMemberSettings(request) {
    const {client} = this;
    const member = await teamApi.updateMemberSettings(client, request);
    await this.mergeProfile(client, {member});
  }

  changePassword(request) {
    return accountApi.changePassword(this.client, request);
  }

  async updateAccount(request) {
    const {client} = this;
    const user = await accountApi.updateAccount(client, request);
    await this.mergeProfile(client, {user});
  }

  /** Applies `language` on the phone without waiting for the server. */
  async changeLanguage(language) {
    await this.root.preferences.update({language});
    // If the request fails, the next start repeats it.
    Promise.allSettled([this.syncLanguage()]);
  }

  /** Stores the app's language in the account, which sets the language of its mail. */
  async syncLanguage() {
    const {language} = this.root.preferences;
    if (this.profile && this.profile.user.language !== language) {
      await this.updateAccount({language});
    }
  }

  async signOut() {
    const {client} = this;
    await this.endSession();
    // Offline, the token is only deleted from the phone and expires on the server.
    Promise.allSettled([authApi.signOut(client)]);
  }

  signOutEverywhere() {
    return this.revokeSession(authApi.signOutEverywhere);
  }

  /** Deletes the account on the server, then all of the user's data on the phone. */
  async deleteAccount(password) {
    const {businessStore, profile} = this;
    await this.revokeSession(client =>
      accountApi.deleteAccount(client, {password}),
    );
    // A response in progress could still write to the outbox.
    await businessStore?.stop();
    const outboxes = new OrphanedOutboxStore(this.root.services, {
      user: profile.user,
    });
    await outboxes.load();
    await outboxes.clear();
  }

  /** Calls `sendRequest(client)`, which ends the session on the server, and signs out. */
  async revokeSession(sendRequest) {
    // The socket may close with 4401 before the response arrives.
    this.isSessionEndExpected = true;
    try {
      await sendRequest(this.client);
      await this.endSession();
    } finally {
      this.isSessionEndExpected = false;
    }
  }

  async refreshProfile() {
    const {client} = this;
    await this.mergeProfile(client, await authApi.getProfile(client));
  }

  /** Saves `fields` in the profile, unless the session of `client` has ended. */
  async mergeProfile(client, fields) {
    if (client === this.client) {
      await this.saveProfile({...this.profile, ...fields});
    }
  }

  /** Signs in with a `SessionPublic` from the server. */
  async startSession({token, ...profile}) {
    // A profile left by a failed sign-out must never be paired with this token.
    await this.root.storage.removeMany([PROFILE_KEY]);
    await this.root.services.keychain.saveToken(token);
    this.setToken(token);
    await this.saveProfile(profile);
  }

  /** Forgets the token and the cached rows. The outbox stays for this user. */
  async endSession(endedSessionEmail = null) {
    const {businessStore} = this;
    this.client = new ApiClient(this.root.services);
    this.setState({
      profile: null,
      businessStore: null,
      orphanedOutboxes: null,
      endedSessionEmail,
    });
    // Each step runs even if another fails, and either of the first two ends the session.
    await Promise.allSettled([
      this.root.services.keychain.clearToken(),
      this.root.storage.removeMany([PROFILE_KEY]),
      businessStore?.clearCache(),
    ]);
  }

  setToken(token) {
    const client = new ApiClient(this.root.services, {
      token,
      onSessionEnd: () => {
        if (client === this.client) {
          this.endSession(
            this.isSessionEndExpected ? null : this.profile?.user.email,
          );
        }
      },
    });
    this.client = client;
  }

  async saveProfile(profile) {
    const steps = [
      this.root.storage.write(PROFILE_KEY, profile),
      this.applyProfile(profile),
    ];
    // If this rejected early, a second sign-in could keep the stores that hold the first one's token.
    await Promise.allSettled(steps);
    await Promise.all(steps);
  }

  async applyProfile(profile) {
    const {client, businessStore: previousStore} = this;
    if (
      profile.business &&
      previousStore?.business.id === profile.business.id
    ) {
      previousStore.setProfile(profile);
      this.setState({profile});
      return;
    }
    await previousStore?.clearCache();
    const businessStore =
      profile.business && new BusinessStore(this.root, client, profile);
    const orphanedOutboxes = new OrphanedOutboxStore(
      this.root.services,
      profile,
    );
    await Promise.all([businessStore?.load(), orphanedOutboxes.load()]);
    const isCurrent =
      client === this.client && previousStore === this.businessStore;
    if (isCurrent && !this.isStopped) {
      this.setState({
        profile,
        businessStore,
        orphanedOutboxes,
        endedSessionEmail: null,
      });
      businessStore?.start();
    }
  }
}
