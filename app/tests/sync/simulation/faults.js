import {
  failWith,
  lineDown,
  loseReply,
  wifiPage,
} from '../../support/testPhone.js';

/** What can happen to one request. `meanwhile` is whatever happens while it is under way. */
export const FAULTS = {
  none: (config, send) => send(),
  loseRequest: lineDown,
  loseReply,
  wifiPage,
  proxyErrorAfterStoring: (config, send) =>
    send().then(() => failWith(502)(config)),
  repeat: (config, send) => send().then(send),
  async workMeanwhile(config, send, { meanwhile }) {
    const reply = await send();
    await meanwhile();
    return reply;
  },
  async killApp(config, send, { kill }) {
    const reply = await send();
    kill();
    return reply;
  },
};

/** A database that stores nothing more once the app is killed. */
export function killable(db) {
  const self = {
    ...db,
    isDead: false,
    batch: statements =>
      self.isDead
        ? Promise.reject(Object.assign(new Error('killed'), { code: 'killed' }))
        : db.batch(statements),
  };
  return self;
}
