import { normalizeText } from '@curbnote/common';
import { WORD_BY_SPELLING } from '../dueTime/vocabulary';

const COMMON_WORDS = new Set([
  ...WORD_BY_SPELLING.keys(),
  ...`a an the this that these those some any all both another more new other
  i we you he she it they me us him her them my our his their herself himself
  who what which when where why how there here let
  about after around at before between by down during for from in near of off on out
  over per re to under up via with within
  and or but so if as because once since though then than unless until whenever while
  am is are was were be has have had do does did can could will would should must
  not no never also just still now only already again back first later soon maybe
  always often even too ok okay um uh def kinda please pls
  right early earlier late sometime yesterday noon asap eod
  call text email phone ring ping meet met see saw ask tell told remind thank
  send sent give gave get got show took take said says say thinks
  update want wants need needs likes loves
  budget max buyer seller client lead husband wife partner family
  mr mrs ms dr`.split(/\s+/),
]);

/** Whether `word`, beside a client's name, is unlikely to be part of it. */
export function isCommonWord(word: string): boolean {
  return COMMON_WORDS.has(normalizeText(word));
}
