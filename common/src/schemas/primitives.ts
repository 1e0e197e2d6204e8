import { z } from 'zod';
import { PAGE_DEFAULT_SIZE, PAGE_MAX_SIZE } from '../limits';
import { replaceUnstorableCharacters } from '../text';

export const idSchema = z.guid('That id is not valid.').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a response: ISO 8601 in UTC. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** An instant in a request: ISO 8601 with any offset. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'That date is not valid.' })
  .refine(instant => {
    const year = new Date(instant).getUTCFullYear();
    return year >= 1970 && year <= 2200;
  }, 'Choose a date between 1970 and 2200.');

/** Caches the slow Intl check. Lower-case keys give one entry for each zone. */
const knownTimeZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  const cacheKey = timeZone.toLowerCase();
  if (knownTimeZones.has(cacheKey)) {
    return true;
  }
  try {
    new Date(0).toLocaleDateString('en-US', { timeZone });
    knownTimeZones.add(cacheKey);
    return true;
  } catch {
    return false;
  }
}

const TIME_ZONE_MESSAGE = 'That time zone is not recognized.';

export const timeZoneSchema = z
  .string(TIME_ZONE_MESSAGE)
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, { error: TIME_ZONE_MESSAGE, abort: true })
  .refine(isTimeZone, TIME_ZONE_MESSAGE);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as USD.');

/** UTF-16 offsets in a note's text; `end` is exclusive. */
export const textSpanSchema = z.object({
  start: z.int32().min(0),
  end: z.int32().min(0),
});
export type TextSpan = z.infer<typeof textSpanSchema>;

/** Required, trimmed text. `fieldName` is shown to the agent in the errors. */
export function createTextSchema(
  fieldName: string,
  maxLength: number,
): z.ZodString {
  const requiredMessage = `Enter a ${fieldName}.`;
  return z
    .string(requiredMessage)
    .overwrite(replaceUnstorableCharacters)
    .trim()
    .min(1, requiredMessage)
    .max(
      maxLength,
      `A ${fieldName} can be up to ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

/** Like `createTextSchema`, with each run of whitespace replaced by one space. */
export function createLineSchema(
  fieldName: string,
  maxLength: number,
): z.ZodString {
  return createTextSchema(fieldName, maxLength).overwrite(text =>
    text.replace(/\s+/g, ' '),
  );
}

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(PAGE_MAX_SIZE)
    .default(PAGE_DEFAULT_SIZE),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{
  items: z.ZodArray<ItemSchema>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
