import common from './common.json';
import dialect from './dialect.json';
import location from './location.json';
import translate from './translate.json';

/** One file for each feature. Its name is the first part of its keys, as in `t('translate.title')`. */
export const en = {
  common,
  dialect,
  location,
  translate,
};
