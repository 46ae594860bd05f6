import about from './about.json';
import common from './common.json';
import deletion from './deletion.json';
import dialect from './dialect.json';
import dictionary from './dictionary.json';
import favorites from './favorites.json';
import history from './history.json';
import guides from './guides.json';
import location from './location.json';
import message from './message.json';
import settings from './settings.json';
import speech from './speech.json';
import onboarding from './onboarding.json';
import practice from './practice.json';
import translate from './translate.json';
import voice from './voice.json';

/** One file for each feature. Its name is the first part of its keys, as in `t('translate.title')`. */
export const en = {
  about,
  common,
  deletion,
  dialect,
  dictionary,
  favorites,
  history,
  guides,
  location,
  message,
  settings,
  speech,
  onboarding,
  practice,
  translate,
  voice,
};
