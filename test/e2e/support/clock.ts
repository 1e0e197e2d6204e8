/** Stops the page's timers and event timestamps, until `page.clock.resume`. */
export async function pauseClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a time that has passed, so the time is fixed until it returns.
  await page.clock.setFixedTime(nowMs);
  await page.clock.pauseAt(nowMs);
  await page.clock.setSystemTime(nowMs);
}
