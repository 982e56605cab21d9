import en from './sync/en.js';
import th from './sync/th.js';

export default { th, en };
