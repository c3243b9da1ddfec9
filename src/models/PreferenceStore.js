import {action, makeObservable, observableRef} from 'mobx';

export const LANGUAGES = ['en', 'ms'];
const PREFERENCES_KEY = 'preferences';

/** Choices that belong to this phone, whoever is signed in. */
export class PreferenceStore {
  values = {appearance: 'system', language: 'system', lastCourier: null};

  constructor(storage, locale) {
    this.storage = storage;
    this.locale = locale;
    makeObservable(this, {values: observableRef, merge: action});
  }

  /** The language in use: the chosen one, or else the phone's. */
  get language() {
    const {language} = this.values;
    return language === 'system'
      ? (this.locale.findLanguage(LANGUAGES) ?? 'en')
      : language;
  }

  async load() {
    this.merge(await this.storage.read(PREFERENCES_KEY));
  }

  async update(values) {
    this.merge(values);
    await this.storage.write(PREFERENCES_KEY, this.values);
  }

  merge(values) {
    this.values = {...this.values, ...values};
  }
}
