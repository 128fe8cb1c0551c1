import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

/** Shows that an Admin set this rate for this charge, whoever exports it. */
export const signRate = (rateKey, {id, itemCode, rate}) =>
  bytesToHex(
    hmac(
      sha256,
      utf8ToBytes(rateKey),
      utf8ToBytes(JSON.stringify([id, itemCode, rate])),
    ),
  );
