import { execFileSync } from 'node:child_process';

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
