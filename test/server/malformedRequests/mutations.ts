import fc from 'fast-check';
import {
  jsonValueArbitrary,
  listInvalidReplacements,
  selectSimilarArbitrary,
  textArbitrary,
  UNSTORABLE_TEXTS,
} from './malformedValues';

const OPERATIONS = {
  remove: () => undefined,
  replace: (_value, replacement) => replacement,
  insert: (text, { offset, insertedText }) => {
    const index = offset % (text.length + 1);
    return text.slice(0, index) + insertedText + text.slice(index);
  },
  repeat: (value, count) => Array(count).fill(value).flat(),
};

function listNodes(value, path) {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return [
    { path, value },
    ...entries.flatMap(([key, child]) => listNodes(child, [...path, key])),
  ];
}

/** Returns the JSON body and every value inside any part of `request`. */
export function listFields(request) {
  return listNodes(request, []).filter(
    ({ path }) => path.length > 1 || path[0] === 'body',
  );
}

/** Generates the mutations of one field, as `{ path, operation, argument }`. */
export function buildMutationArbitrary({ path, value }) {
  const choices = [
    [1, 'remove', fc.constant(undefined)],
    [1, 'repeat', fc.constantFrom(2, 101)],
    [2, 'replace', jsonValueArbitrary],
    [5, 'replace', selectSimilarArbitrary(value)],
  ];
  if (typeof value === 'string') {
    const insertion = { offset: fc.nat(), insertedText: textArbitrary };
    choices.push([4, 'insert', fc.record(insertion)]);
  }
  return fc.oneof(
    ...choices.map(([weight, operation, argumentArbitrary]) => ({
      weight,
      arbitrary: argumentArbitrary.map(argument => ({
        path,
        operation,
        argument,
      })),
    })),
  );
}

/** The mutations that a field gets with any seed. */
export function listRequiredMutations({ path, value }) {
  const replacements = listInvalidReplacements(value).map(argument => ({
    path,
    operation: 'replace',
    argument,
  }));
  if (typeof value !== 'string') {
    return [...replacements, { path, operation: 'repeat', argument: 2 }];
  }
  const insertions = UNSTORABLE_TEXTS.map(insertedText => ({
    path,
    operation: 'insert',
    argument: { offset: 1, insertedText },
  }));
  return [...replacements, ...insertions];
}

/** Returns a copy of `node` with `operation` applied to the value at `path`. */
export function applyMutation(node, { path, operation, argument }) {
  if (path.length === 0) {
    return OPERATIONS[operation](node, argument);
  }
  const [key, ...childPath] = path;
  const copy = Array.isArray(node) ? [...node] : { ...node };
  copy[key] = applyMutation(node[key], {
    path: childPath,
    operation,
    argument,
  });
  return copy;
}

export const corruptionArbitrary = fc.record({
  offset: fc.nat(),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    textArbitrary.map(text => Buffer.from(text)),
  ),
  isTruncated: fc.constantFrom(false, false, true),
});

/** Overwrites a part of an encoded body, and may cut off the rest. */
export function corruptPayload(payload, { offset, bytes, isTruncated }) {
  const start = offset % (payload.length + 1);
  const end = isTruncated ? payload.length : start + bytes.length;
  return Buffer.concat([
    payload.subarray(0, start),
    bytes,
    payload.subarray(end),
  ]);
}
