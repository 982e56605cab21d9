import { v4 as randomId } from 'uuid';

const SESSION = 'session';
const DEVICE_ID = 'deviceId';

/** The session is one keychain entry, so no kill can leave half of it. */
export const vaultIn = ({ readSecret, writeSecret, deleteSecret }) => ({
  read: async () => JSON.parse(await readSecret(SESSION)),
  write: saved => writeSecret(SESSION, JSON.stringify(saved)),
  clear: () => deleteSecret(SESSION),

  /** Names this phone in the administrator's list. It outlives a sign-out. */
  async deviceId() {
    const known = await readSecret(DEVICE_ID).catch(() => null);
    if (known) return known;
    const made = randomId();
    await writeSecret(DEVICE_ID, made);
    return made;
  },
});
