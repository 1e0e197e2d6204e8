const NOTICE_DURATION_MS = 6000;

/** Shows a message from the preview itself, outside the app's own views. */
export function showPreviewNotice(text: string, onClick?: () => void): void {
  const notice = document.createElement('button');
  notice.className = 'preview-notice';
  notice.textContent = text;
  notice.addEventListener('click', () => {
    notice.remove();
    onClick?.();
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
