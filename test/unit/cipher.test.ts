import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { webCrypto } from '../../dev/simulator/simulator';
import { Cipher } from '../../src/crypto/cipher';

const cipher = new Cipher(webCrypto);
const parseHex = (hex) => Buffer.from(hex, 'hex');

test.each([
  ['passwd', 'salt', 1, '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc'],
  ['Password', 'NaCl', 80_000, '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56'],
])('PBKDF2 matches the RFC 7914 vector for %s', async (password, salt, rounds, expectedHex) => {
  const key = await cipher.deriveKey(password, btoa(salt), rounds);
  expect(Buffer.from(key, 'base64').toString('hex')).toBe(expectedHex);
});

test('AES-256-GCM matches test case 16 of the GCM specification', async () => {
  const nonce = 'cafebabefacedbaddecaf888';
  const fixedNonceCipher = new Cipher({ ...webCrypto, generateBytes: () => parseHex(nonce) });

  const encrypted = await fixedNonceCipher.encryptBytes(
    parseHex('feffe9928665731c6d6a8f9467308308'.repeat(2)).toString('base64'),
    parseHex(
      'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
    ),
    parseHex('feedfacedeadbeeffeedfacedeadbeefabaddad2'),
  );

  const ciphertext =
    '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662';
  expect(Buffer.from(encrypted).toString('hex')).toBe(
    `${nonce}${ciphertext}76fc6ece0f4e1768cddf8853bb2d551b`,
  );
});

test('composed and decomposed forms of a password give one key', async () => {
  const salt = cipher.generateSalt();
  expect(await cipher.deriveKey('cafe\u0301', salt, 1)).toBe(
    await cipher.deriveKey('café', salt, 1),
  );
});

test('data decrypts to itself, and no longer once any byte is altered', async () => {
  const key = cipher.generateKey();
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), fc.nat(), async (plaintext, index) => {
      const encrypted = await cipher.encryptBytes(key, plaintext);
      expect(await cipher.decryptBytes(key, encrypted)).toEqual(plaintext);

      encrypted[index % encrypted.length] ^= 1;
      expect(await cipher.decryptBytes(key, encrypted)).toBeNull();
    }),
  );
});
