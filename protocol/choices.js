const HABIT = ['never', 'former', 'current'];

/** The answers that each closed question allows, in the order they are shown. */
export const CHOICES = {
  sex: ['M', 'F'],

  flukeHistory: ['never', 'past', 'treated', 'unknown'],
  rawFishFreq: ['never', 'rarely', 'monthly', 'weekly'],
  alcohol: HABIT,
  smoking: HABIT,

  liverEcho: ['normal', 'fatty', 'PDF1', 'PDF2', 'PDF3', 'cirrhosis'],
  massSegments: ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII'],
  ductDilatation: ['none', 'peripheral', 'central'],
  gallbladder: [
    'normal',
    'wall_thickening',
    'polyp',
    'stone',
    'removed',
    'not_seen',
  ],
  kidney: [
    'normal',
    'cyst',
    'stone',
    'parenchymal_change',
    'removed',
    'not_seen',
  ],
  conclusion: ['normal', 'abnormal_non_suspicious', 'suspected_cca'],
  followUp: ['annual', 'six_month', 'refer_ct_mri'],

  region: ['liver', 'bile_duct', 'gallbladder', 'kidney', 'other'],
};
