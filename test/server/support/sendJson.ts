/** Sends `body` over a socket, to a server that is listening. */
export function sendJson(method, url, body, token = '') {
  return fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${token}`,
    },
    body: JSON.stringify(body),
  });
}
