function formatValue(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function listDefinedEntries(fields) {
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

/** Leaves "%" as it is, so that a value can hold a malformed escape. */
function encodeUrlValue(value) {
  const text = formatValue(value).toWellFormed();
  return encodeURIComponent(text).replaceAll('%25', '%');
}

function encodeQuery({ cursor, ...query }) {
  query.cursor = Array.isArray(cursor)
    ? Buffer.from(JSON.stringify(cursor)).toString('base64url')
    : cursor;
  return listDefinedEntries(query)
    .flatMap(([name, values]) =>
      [values].flat().map(value => `${name}=${encodeUrlValue(value)}`),
    )
    .join('&');
}

function encodeForm(fields) {
  const form = new FormData();
  for (const [name, values] of listDefinedEntries(fields)) {
    for (const value of [values].flat()) {
      form.append(name, value instanceof Blob ? value : formatValue(value));
    }
  }
  return new Response(form);
}

function encodeJson(body) {
  const headers = { 'content-type': 'application/json' };
  return new Response(JSON.stringify(body), { headers });
}

/** Returns the options of `server.inject` for `request`, whatever it holds. */
export async function encodeRequest(routeName, request) {
  const { params, query = {}, headers, body, form } = request;
  const [method, urlPattern] = routeName.split(' ');
  const pathname = urlPattern.replace(/:(\w+)/g, (_match, name) =>
    encodeUrlValue(params[name]),
  );
  const content = form ? encodeForm(form) : encodeJson(body);
  return {
    method,
    url: `${pathname}?${encodeQuery(query)}`,
    headers: Object.fromEntries([
      ['content-type', content.headers.get('content-type')],
      ...listDefinedEntries(headers).map(([name, value]) => [
        name,
        formatValue(value),
      ]),
    ]),
    payload: Buffer.from(await content.arrayBuffer()),
  };
}
