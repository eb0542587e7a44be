import type { MatchDetail } from '../contracts/matches';
import { getMatchPhase } from './matchTiming';
import { normalizeSingleLineText } from './text';

const CURRENCY_PATTERN = /^(€|euros?|eur) ?| ?(€|euros?|eur)$/i;
// A separator before three digits groups thousands; before one or two, it starts the cents.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[., ]\d{3})+)(?:[.,](\d{0,2}))?$/;

/** Returns the cents in an amount such as "70", "70,00", "€ 70" or "1.200,50", or null if `input` is not one. */
export function parseEuroAmount(input: string): number | null {
  const amount = AMOUNT_PATTERN.exec(normalizeSingleLineText(input).replace(CURRENCY_PATTERN, ''));
  if (amount === null) {
    return null;
  }
  const [, euros = '', cents = ''] = amount;
  return Number(euros.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Returns the share of the payer at `payerIndex`. The earliest payers cover the odd cents, so the shares sum to `totalCents`. */
export function getCostShare(totalCents: number, payerCount: number, payerIndex: number): number {
  return Math.floor(totalCents / payerCount) + (payerIndex < totalCents % payerCount ? 1 : 0);
}

/** True if `paidCents` covers the lowest share, so an odd cent that moves to another payer reopens no payment. */
export function isSharePaid(totalCents: number, payerCount: number, paidCents: number): boolean {
  return paidCents >= getCostShare(totalCents, payerCount, payerCount - 1);
}

/** The cost is split as if the match were full until kick-off, and among its participants from then on. */
export function getPayerCount(match: MatchDetail, now: Date): number {
  return getMatchPhase(match, now) === 'upcoming' ? match.capacity : Math.max(1, match.participants.length);
}
