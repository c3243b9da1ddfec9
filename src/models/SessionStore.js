import {action, makeObservable, observableRef} from 'mobx';
import * as accountApi from '../services/api/account';
import {ApiClient} from '../services/api/ApiClient';
import * as authApi from '../services/api/auth';
import * as businessApi from '../services/api/business';
import {BusinessStore} from './BusinessStore';

const PROFILE_KEY = 'profile';

export class SessionStore {
  /** `{user, member, business}`, or null when signed out. */
  profile = null;
  /** The data of the user's business, or null when signed out or without a business. */
  businessStore = null;
  /** The email of a session that the server ended, for the sign-in screen. */
  endedSessionEmail = null;

  constructor(root) {
    this.root = root;
    this.client = new ApiClient(root.services);
    makeObservable(this, {
      profile: observableRef,
      businessStore: observableRef,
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

  async createBusiness(request) {
    await businessApi.createBusiness(this.client, request);
    await this.refreshProfile();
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
    this.setState({profile: null, businessStore: null, endedSessionEmail});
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
          this.endSession(this.profile?.user.email);
        }
      },
    });
    this.client = client;
  }

  async saveProfile(profile) {
    await Promise.all([
      this.root.storage.write(PROFILE_KEY, profile),
      this.applyProfile(profile),
    ]);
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
    await businessStore?.load();
    if (client === this.client && previousStore === this.businessStore) {
      this.setState({profile, businessStore, endedSessionEmail: null});
      businessStore?.start();
    }
  }
}
