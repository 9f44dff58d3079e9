import { expect, test } from 'vitest';
import { decodeText, kindOfFile, titleOfFile } from '../../src/import';

const bytes = (text, encoding = 'latin1') => Buffer.from(text, encoding);

test.each([
  ['Easter.DOCX', 'PK\x03\x04', 'word'],
  ['Easter', 'PK\x03\x04', 'word'],
  ['Easter.md', '# Risen', 'text'],
  ['John 3.16', 'So loved', 'text'],
])('%s is recognised', (name, content, kind) => {
  expect(kindOfFile(name, bytes(content))).toBe(kind);
});

test.each([
  ['a.pdf', bytes('%PDF-1.7'), 'A PDF can’t be imported'],
  ['renamed.docx', bytes('\xD0\xCF\x11\xE0\xA1'), 'old .doc'],
  ['a.txt', bytes('{\\rtf1'), 'Rich Text'],
  ['a.odt', bytes('PK\x03\x04'), 'Only .docx, .txt and .md'],
  ['blank.txt', bytes(''), 'no words'],
  ['large.txt', new Uint8Array(10 * 1024 * 1024 + 1), 'larger than 10 MB'],
])('%s is refused with the cause', (name, content, cause) => {
  expect(() => kindOfFile(name, content)).toThrow(cause);
});

test('UTF-8 is read with or without a byte-order mark', () => {
  expect(decodeText(bytes('Zoë’s ἀγάπη', 'utf8'))).toBe('Zoë’s ἀγάπη');
  expect(decodeText(bytes('\uFEFFZoë', 'utf8'))).toBe('Zoë');
});

test.each(['latin1', 'utf16le'])('text in %s is refused, never garbled', (encoding) => {
  expect(() => decodeText(bytes('Zoë said', encoding))).toThrow('UTF-8');
});

test('a file’s name reads as a title', () => {
  expect(['Good_Friday.docx', 'John 3.16'].map(titleOfFile)).toEqual(['Good Friday', 'John 3.16']);
});
