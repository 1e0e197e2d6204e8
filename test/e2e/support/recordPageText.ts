/** Returns a function that gives the page's text at each change since this call. */
export async function recordPageText(page) {
  const snapshots = await page.evaluateHandle(() => {
    const texts = [];
    new MutationObserver(() => texts.push(document.body.innerText)).observe(
      document.body,
      { childList: true, characterData: true, subtree: true },
    );
    return texts;
  });
  return async () => (await snapshots.jsonValue()).join('\n');
}
