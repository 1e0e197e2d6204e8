import { DEMO_EMAIL, DEMO_PASSWORD } from './demo/demoLogin';
import { standInLanguageModel } from './standInLanguageModel';
import { standInMailer } from './standInMailer';
import { standInTranscriber } from './standInTranscriber';
import type { DevServer } from './startDevServer';

const LABEL_WIDTH = 15;

/** The URLs, the demo login, and which adapters are stand-ins. */
export function formatSummary(
  { url, dependencies }: DevServer,
  otherUrlsByLabel: Record<string, string> = {},
): string {
  const { languageModel, transcriber, mailer } = dependencies;
  const valuesByLabel = {
    ...otherUrlsByLabel,
    API: url,
    'Demo login': `${DEMO_EMAIL} / ${DEMO_PASSWORD}`,
    'AI model':
      languageModel === standInLanguageModel
        ? 'stand-in: plain rules (set AI_* in .env to use a provider)'
        : `${languageModel.modelVersion} at AI_BASE_URL`,
    Transcription:
      transcriber === standInTranscriber
        ? 'stand-in: every recording gives the same sample transcript'
        : 'AI_TRANSCRIPTION_MODEL at AI_BASE_URL',
    Email:
      mailer === standInMailer
        ? 'stand-in: sign-in codes are printed here (set SMTP_URL to send them)'
        : 'sent through SMTP_URL',
  };
  const lines = Object.entries(valuesByLabel).map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`,
  );
  return `\nCurbnote is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`;
}
