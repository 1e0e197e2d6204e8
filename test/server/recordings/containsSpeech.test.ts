import { TRANSCRIPTION_PROMPT } from '../../../server/src/ai/Transcriber';
import { containsSpeech } from '../../../server/src/recordings/containsSpeech';

test.each([
  '',
  ' \n',
  '...',
  '♪♪',
  '[BLANK_AUDIO]',
  '(wind blowing)',
  'you',
  'Thank you.',
  'Thank you. Thank you. Bye-bye.',
  'THANKS FOR WATCHING!',
  'Thank you for watching. Don’t forget to like and subscribe!',
  'Subtitles by the Amara.org community',
  TRANSCRIPTION_PROMPT,
  `${TRANSCRIPTION_PROMPT} ${TRANSCRIPTION_PROMPT}`,
  'Sellers, budgets, showings, and follow ups',
])('finds no speech in %j', transcript => {
  expect(containsSpeech(transcript)).toBe(false);
});

test.each([
  'Amy',
  '850',
  'Showings?',
  'Send Amy a thank you card.',
  'Call Amy Friday. Thanks for watching!',
  `${TRANSCRIPTION_PROMPT} Call Amy.`,
  '王先生的预算是一百万',
])('finds speech in %j', transcript => {
  expect(containsSpeech(transcript)).toBe(true);
});
