import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const APP_ID = 'th.cca.capture';
export const THAI_LETTER = /[ก-ฮ]/;

export const inApp = (...path) => join(__dirname, '../..', ...path);

export const textOf = (...path) => readFileSync(inApp(...path), 'utf8');

export const runNode = (args, env) =>
  execFileSync(process.execPath, args, {
    cwd: inApp(),
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...env },
  });

export const autolinked = () =>
  JSON.parse(runNode(['node_modules/react-native/cli.js', 'config']));
