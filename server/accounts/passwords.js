import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The library's default is argon2id with 19 MiB and two passes.
export const hashPassword = password => hash(password.normalize('NFKC'));

const unguessable = hashPassword(randomUUID());

/** Takes as long for an account that does not exist as for one that does. */
export const isPasswordOf = async (user, password) =>
  verify(user?.passwordHash ?? (await unguessable), password.normalize('NFKC'));
