import { randomInt } from 'node:crypto';
import { later } from '../../platform/later';

/** Leaves out 0, O, 1, I and L, which are misread for one another. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 10;
const GOOD_FOR = { days: 30 };

export function freshCode(now: Date): { inviteCode: string; inviteExpiresAt: string } {
  return {
    inviteCode: Array.from({ length: LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join(''),
    inviteExpiresAt: later(now, GOOD_FOR),
  };
}

/** People type a code in any case, and in groups. */
export const readTypedCode = (typed: string): string => typed.toUpperCase().replace(/[\s-]/g, '');
