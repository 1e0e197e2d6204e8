type Instant = Date | string | null;

export function parseInstant(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

export function isSameInstant(first: Instant, second: Instant): boolean {
  return first === null || second === null
    ? first === second
    : new Date(first).getTime() === new Date(second).getTime();
}
