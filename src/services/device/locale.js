import {findBestLanguageTag} from 'react-native-localize';

export const locale = {
  findLanguage: languageCodes =>
    findBestLanguageTag(languageCodes)?.languageTag,
};
