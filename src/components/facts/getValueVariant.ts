import type { TextVariant } from '../../theme';

const LARGE_VALUE_MAX_LENGTH = 40;

/** The text variant of a prominent value: large, unless it is a long text. */
export function getValueVariant(value: string): TextVariant {
  return value.length <= LARGE_VALUE_MAX_LENGTH ? 'greeting' : 'detail';
}
