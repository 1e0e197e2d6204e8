/** Matches a word that makes the number before it a size or a count. */
const MEASURE_PATTERN =
  '(?:sq|sqft|sf|square|ft|feet|foot|acres?|miles?|away|walk|drive|commute|run|race|tv|steps|people|percent|%)';

/** Matches what a bare number counts in "1.2M, maybe 3 bedrooms". */
export const COUNTED_NOUN_PATTERN = `(?:${MEASURE_PATTERN}|(?:bed(?:room)?|bath(?:room)?|bd|br|ba|car|kid|dog|cat|home|house|condo|unit|day|week|month|year)s?|stor(?:y|ies))`;

export const MEASURE = new RegExp(`^${MEASURE_PATTERN}$`);
export const COUNTED_NOUN = new RegExp(`^${COUNTED_NOUN_PATTERN}$`);
