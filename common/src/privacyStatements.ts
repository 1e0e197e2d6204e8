export type PrivacyStatement = {
  id: 'collection' | 'provider' | 'location' | 'tracking' | 'deletion';
  title: string;
  body: string;
};

/** Shown by the app's Data & privacy screen and the server's /privacy page. */
export const PRIVACY_STATEMENTS: PrivacyStatement[] = [
  {
    id: 'collection',
    title: 'What Curbnote keeps',
    body: 'Your email address and settings, and the notes, recordings, clients, tasks and questions that you add. Other agents can’t see them, and Curbnote never contacts your clients.',
  },
  {
    id: 'provider',
    title: 'Sent to an AI model provider',
    body: 'What you type or say is sent to an AI model provider, with the client details needed to transcribe it, file it or answer your question.',
  },
  {
    id: 'location',
    title: 'Stored in the United States',
    body: 'Your data is stored in the United States. Your phone keeps a copy of your clients, tasks and recent notes, so that you can see them offline.',
  },
  {
    id: 'tracking',
    title: 'No ads, no tracking, nothing sold',
    body: 'Curbnote shows no ads, doesn’t track you and doesn’t sell your data.',
  },
  {
    id: 'deletion',
    title: 'Delete it all at any time',
    body: 'Deleting your account erases your email address, clients, notes, tasks, questions and recordings right away, and can’t be undone. Copies in backups are erased when those backups expire.',
  },
];
