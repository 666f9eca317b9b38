import 'react-native-get-random-values';
import { fromByteArray } from 'base64-js';

const randomBytes = (length: number) => crypto.getRandomValues(new Uint8Array(length));

/** MMKV takes its key as text of at most 32 bytes, which as Base64 holds 192 random bits. */
export const randomKey = () => fromByteArray(randomBytes(24));

export const randomId = () => Array.from(randomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
