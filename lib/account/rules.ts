import { UserError } from '@/lib/base/errors';
import { fold, lengthOf, tidy } from '@/lib/base/text';
import type { MessageKey } from '@/locales';

export const CODE_LENGTH = 6;

/** What a field means by the text typed into it, and what is wrong with that. Forms and lib/ ask the same rule. */
export interface Rule {
  read(typed: string): string;
  problem(value: string): MessageKey | null;
}

// Pasting from a chat or a contact card brings marks that cannot be seen, and some keyboards type full-width letters.
const visible = (typed: string) =>
  tidy(typed.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ''));

export const emailRule: Rule = {
  read: (typed) => visible(typed).toLowerCase(),
  problem: (email) =>
    email.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email) ? null : 'account.invalid.email',
};

export const passwordRule: Rule = {
  read: (typed) => typed,
  problem: (password) => (password ? null : 'account.invalid.passwordMissing'),
};

export const newPasswordRule: Rule = {
  read: (typed) => typed,
  problem(password) {
    if (lengthOf(password) < 8) return 'account.invalid.passwordShort';
    return new TextEncoder().encode(password).length > 72 ? 'account.invalid.passwordLong' : null;
  },
};

export const handleRule: Rule = {
  read: (typed) => visible(typed).replace(/^@\s*/, '').toLowerCase(),
  problem(handle) {
    if (/[^a-z0-9_]/.test(handle)) return 'account.invalid.handleCharacters';
    return handle.length < 3 || handle.length > 20 ? 'account.invalid.handleLength' : null;
  },
};

export const displayNameRule: Rule = {
  read: (typed) => tidy(typed).replace(/\s+/g, ' '),
  problem: (name) => (lengthOf(name) > 50 ? 'account.invalid.nameLong' : null),
};

export const codeRule: Rule = {
  read(typed) {
    // Arabic and Persian number pads type their own digits, and both sets start at a multiple of 16.
    const text = visible(typed).replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
    return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
  },
  problem: (code) => (code.length === CODE_LENGTH ? null : 'account.invalid.code'),
};

export const problemWith = (rule: Rule, typed: string): MessageKey | null => rule.problem(rule.read(typed));

export function checked(rule: Rule, typed: string): string {
  const problem = problemWith(rule, typed);
  if (problem) throw new UserError(problem);
  return rule.read(typed);
}

export const suggestHandle = (name: string): string =>
  fold(name)
    .replace(/[^a-z0-9_ ]/g, '')
    .trim()
    .replace(/ +/g, '_')
    .slice(0, 20);
