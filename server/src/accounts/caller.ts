import type { SignInKind } from '@compliance/domain/accounts/sign-in';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Where a request comes from. */
export interface Caller {
  /** The network address that its guesses count against. */
  address: string;
  kind: SignInKind;
  /** Words by which a user can tell their sign-ins apart. */
  device: string;
}

/** One IPv6 customer holds a whole /64, so that counts as one address. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

// The first that fits is right: Edge also calls itself Chrome and Safari, and Android calls itself Linux.
const apps = { 'The Android app': /okhttp/, 'The iPhone app': /CFNetwork/ };
const browsers = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const systems = {
  Android: /Android/,
  iPhone: /iPhone/,
  iPad: /iPad/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

export function deviceOf(userAgent = ''): string {
  const among = (names: Record<string, RegExp>) => Object.keys(names).find((name) => names[name]?.test(userAgent));
  return among(apps) ?? ([among(browsers), among(systems)].filter(Boolean).join(' on ') || 'Another program');
}

export const callerOf = ({ ip, headers }: FastifyRequest, cookie = false): Caller => ({
  address: networkOf(ip),
  kind: cookie ? 'browser' : 'app',
  device: deviceOf(headers['user-agent']),
});
