import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const ROOT = path.join(import.meta.dirname, '../..');
const BROWSER = process.env.WEB_ROOT ?? path.join(ROOT, 'mobile/dist');
const PHONES = path.join(ROOT, 'mobile/dist-phones');

const STAND_INS = [
  'Sample text from the development model',
  'Local identity provider',
  'tertius-dev',
  'model.invalid',
  'tertius.invalid',
  'phoebe@example.org',
  'a servant of Cenchrea',
];
const SETTINGS = ['AI_API_KEY', 'DATABASE_URL', 'SMTP_URL'];
// A short placeholder such as "none" would be found in any bundle.
const SECRETS = SETTINGS.map((name) => process.env[name]).filter((value) => value?.length > 15);

/** Reads bytes as they are, since Hermes bytecode keeps its strings in plain sight too. */
function foundIn(folder, texts) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const contents = files.map((file) => readFileSync(path.join(file.parentPath, file.name)));
  return texts.filter((text) => contents.some((content) => content.includes(text)));
}

const OWN_TEXT = 'Sign-in failed: check your details.';
const search = (folder) =>
  foundIn(folder, [OWN_TEXT, ...STAND_INS, ...SETTINGS, ...SECRETS, 'PRIVATE KEY']);

test('the stand-ins still hold the words that would give them away', () => {
  const found = ['dev', 'mobile/test/support'].flatMap((folder) =>
    foundIn(path.join(ROOT, folder), STAND_INS),
  );
  expect(new Set(found)).toEqual(new Set(STAND_INS));
});

test('the browser app holds no stand-in, test login or key', () => {
  expect(search(BROWSER)).toEqual([OWN_TEXT]);
});

test.runIf(existsSync(PHONES))('nor do the bundles from "npm run build:phones"', () => {
  expect(search(PHONES)).toEqual([OWN_TEXT]);
});
