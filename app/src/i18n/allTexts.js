import auth from './texts/auth.js';
import common from './texts/common.js';
import donate from './texts/donate.js';
import fields from './texts/fields.js';
import forms from './texts/forms.js';
import home from './texts/home.js';
import images from './texts/images.js';
import participants from './texts/participants.js';
import problems from './texts/problems.js';
import scan from './texts/scan.js';
import settings from './texts/settings.js';
import sync from './texts/sync.js';

const PARTS = {
  auth,
  common,
  donate,
  fields,
  forms,
  home,
  images,
  participants,
  problems,
  scan,
  settings,
  sync,
};

/** Every text of one language, each under the name of its part. */
export const textsIn = language =>
  Object.fromEntries(
    Object.entries(PARTS).map(([name, part]) => [name, part[language]]),
  );
