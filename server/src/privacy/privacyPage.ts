import { PRIVACY_STATEMENTS } from '@curbnote/common';

const STYLES = `
:root {
  color-scheme: light dark;
  --canvas: #f9fafb;
  --card: #ffffff;
  --border: #e5e7eb;
  --text: #111827;
  --secondary-text: #374151;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #101010;
    --card: #1f1f1f;
    --border: #3f3f46;
    --text: #f3f4f6;
    --secondary-text: #d1d5db;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 720px;
  margin: 0 auto;
  padding: 48px 16px 64px;
  background: var(--canvas);
  color: var(--secondary-text);
  font: 1rem/1.5 system-ui, -apple-system, Roboto, sans-serif;
}
h1, h2, strong { color: var(--text); font-weight: 600; }
h1 { margin: 4px 0 8px; font-size: 1.75rem; font-weight: 700; line-height: 1.2; }
h2 { margin-bottom: 4px; font-size: 1.0625rem; line-height: 1.35; }
header { padding: 0 20px 8px; }
.card {
  margin-top: 16px;
  padding: 4px 20px;
  border-radius: 28px;
  background: var(--card);
  box-shadow: 0 2px 12px rgb(0 0 0 / 3%);
}
section { padding: 20px 0; }
section + section { border-top: 1px solid var(--border); }
ol { padding-left: 24px; }
li { margin-top: 8px; }
`;

const STATEMENT_SECTIONS = PRIVACY_STATEMENTS.map(
  ({ title, body }) => `<section><h2>${title}</h2><p>${body}</p></section>`,
).join('\n');

/** Built from constants only. It runs no script and loads no other resource. */
export const PRIVACY_PAGE_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Data &amp; privacy · Curbnote</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
</head>
<body>
<header>
<p><strong>Curbnote</strong></p>
<h1>Data &amp; privacy</h1>
<p>How Curbnote handles what you tell it about your clients.</p>
</header>
<main>
<div class="card">
${STATEMENT_SECTIONS}
</div>
<div class="card">
<section id="delete-account">
<h2>How to delete your account</h2>
<ol>
<li>Open Curbnote on any phone and sign in. If you forgot your password, sign in with an email code.</li>
<li>Go to <strong>Me</strong>, then <strong>Data &amp; privacy</strong>.</li>
<li>Tap <strong>Delete account</strong>, type <strong>DELETE</strong> and confirm.</li>
</ol>
</section>
</div>
</main>
</body>
</html>
`;
