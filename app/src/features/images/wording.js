import { failureKey } from '../../components/feedback.js';
import texts from '../../i18n/texts/images.js';

export const imageErrorKey = error =>
  error.code in texts.en.error
    ? `images.error.${error.code}`
    : failureKey(error);
