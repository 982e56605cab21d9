const step = (phone, action, pick, variant, ...faults) => ({
  phone,
  action,
  pick,
  variant,
  faults,
});

/** Histories that a short random run is unlikely to meet. */
export const RARE_HISTORIES = {
  'one phone merges a lost participant that another has sent back': [
    [
      step(0, 'register', 0, 0),
      step(0, 'upload', 0, 0),
      step(1, 'bothWays'),
      step(0, 'restore'),
      step(2, 'register', 0, 0),
      step(2, 'upload', 0, 31, 'workMeanwhile'),
      step(1, 'bothWays'),
      step(0, 'bothWays'),
      step(0, 'settle', 0, 44),
    ],
    0,
  ],
  'a twin that was merged away comes back after a second restore': [
    [
      step(2, 'register', 6, 57),
      step(1, 'register', 45, 8),
      step(1, 'bothWays'),
      step(2, 'upload', 50, 38, 'loseRequest'),
      step(0, 'bothWays'),
      step(0, 'editParticipant', 11, 28),
      step(2, 'download', 38, 34),
      step(3, 'restore'),
      step(2, 'bothWays'),
      step(1, 'restore'),
    ],
    4,
  ],
  'a download skips the version that an unanswered change made': [
    [
      step(0, 'register', 53, 37),
      step(0, 'addForm', 2, 7),
      step(0, 'bothWays'),
      step(2, 'bothWays'),
      step(2, 'editForm', 53, 34),
      step(2, 'upload', 36, 21, 'killApp'),
      step(2, 'download', 43, 8),
    ],
    5,
  ],
};
