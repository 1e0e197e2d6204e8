export * from './amounts/findAmounts';
export * from './amounts/formatAmount';
export { COUNTED_NOUN_PATTERN } from './amounts/measures';
export * from './amounts/numberWords';
export * from './amounts/parseAmount';
export * from './amounts/parseFactValue';
export type {
  AmountOptions,
  ParsedAmount,
} from './amounts/resolveAmountPhrase';
export * from './applyTaskUpdate';
export * from './factIdentity';
export * from './limits';
export * from './normalizeName';
export * from './privacyStatements';
export * from './reviewFlag';
export * from './schemas/account';
export * from './schemas/clients';
export * from './schemas/errors';
export * from './schemas/facts';
export * from './schemas/notes';
export * from './schemas/primitives';
export * from './schemas/proposals';
export * from './schemas/questions';
export * from './schemas/recordings';
export * from './schemas/tasks';
export * from './text';
