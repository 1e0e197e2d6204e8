import { normalizeText } from '@curbnote/common';
import { TRANSCRIPTION_PROMPT } from '../ai/Transcriber';

/** A shorter run of the prompt's words could be a real note. */
const ECHO_MIN_WORD_COUNT = 4;

/** Such as "[BLANK_AUDIO]", "(wind blowing)" and "*music*". */
const SOUND_ANNOTATION_PATTERN =
  /\[[^\]]{0,30}\]|\([^)]{0,30}\)|\*[^*]{0,30}\*/g;
const SENTENCE_END_PATTERN = /[.!?…]\s|\n/;

/** What speech models, trained on subtitles, write for silence. */
const SIGN_OFF_PATTERNS = [
  /^(thank you|thanks)( all)?( so much| very much)?( for (watching|listening))?( bye)*$/,
  /^(please |don t forget to )?(like (and )?)?subscribe( to (my|our|the) channel)?$/,
  /^((i|we) ll )?see you( all| guys)? (next time|in the next (video|one))$/,
  /^(subtitles|captions|captioning|transcription|transcribed)( provided)? by( \S+){1,5}$/,
  /^(you|bye|bye bye|goodbye|the end|music|silence)$/,
];

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

const NORMALIZED_PROMPT = splitWords(TRANSCRIPTION_PROMPT).join(' ');

function isSpokenSentence(sentence: string): boolean {
  const words = splitWords(sentence);
  const phrase = words.join(' ');
  const isEcho =
    words.length >= ECHO_MIN_WORD_COUNT && NORMALIZED_PROMPT.includes(phrase);
  const isSignOff = SIGN_OFF_PATTERNS.some(pattern => pattern.test(phrase));
  return words.length > 0 && !isEcho && !isSignOff;
}

/** False where `transcript` holds only what a model invents for silence. */
export function containsSpeech(transcript: string): boolean {
  return transcript
    .replace(SOUND_ANNOTATION_PATTERN, ' ')
    .split(SENTENCE_END_PATTERN)
    .some(isSpokenSentence);
}
