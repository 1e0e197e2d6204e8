export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true });
}

export function getClientRow(page, name) {
  return getButton(page, new RegExp(`^${name}`));
}

/** Screens under the top one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** The preview's pending notifications: `{ id, text, reminderAt, target }`. */
export function listScheduledNotifications(page) {
  return page.evaluate(() =>
    JSON.parse(window.localStorage.getItem('scheduledNotifications') ?? '[]'),
  );
}
