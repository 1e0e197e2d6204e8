import type { ReactElement } from 'react';
import { type Statement, StatementCard } from './StatementCard';

const STATEMENTS: Statement[] = [
  {
    icon: 'sparkles-outline',
    title: 'The assistant is AI',
    body: 'It may misunderstand you, put a detail under the wrong client or miss a date.',
  },
  {
    icon: 'checkmark-circle-outline',
    title: 'Check amounts and dates',
    body: 'They’re highlighted for you, and nothing is filed until you confirm.',
  },
  {
    icon: 'briefcase-outline',
    title: 'You make the call',
    body: 'Curbnote doesn’t replace your professional judgment.',
  },
  {
    icon: 'cloud-upload-outline',
    title: 'Your words leave your phone',
    body: 'What you type or say is sent to an AI model provider.',
  },
];

export function AiNoticeCard(): ReactElement {
  return <StatementCard statements={STATEMENTS} />;
}
