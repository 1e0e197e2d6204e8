/** "0:07", "4:30". Rounds down to whole seconds. */
export function formatDuration(durationMs: number): string {
  const durationSec = Math.floor(durationMs / 1000);
  const seconds = String(durationSec % 60).padStart(2, '0');
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}
