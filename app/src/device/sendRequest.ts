const failureEvents = ['error', 'timeout', 'abort'];

/**
 * What `fetch` does, since neither of those at hand will do. React Native's answers from a timer, and
 * Android stops timers while the app is out of sight, so a record that is saved and pocketed would
 * stay unsent. Expo's can miss a very fast reply on iOS, and takes a cut-off body for whole on Android.
 */
export async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  const { method = 'GET', headers, body, signal } = init;
  const request = new XMLHttpRequest();
  request.open(method, url);
  request.responseType = 'blob';
  new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));

  await new Promise((resolve, reject) => {
    request.addEventListener('load', resolve);
    for (const event of failureEvents)
      request.addEventListener(event, () => reject(new Error(`The request failed: ${event}`)));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body as XMLHttpRequestBodyInit);
  });

  return new Response(request.response, { status: request.status, headers: headersOf(request) });
}

function headersOf(request: XMLHttpRequest): [string, string][] {
  const lines = request.getAllResponseHeaders().matchAll(/^([^:\s]+): (.*)$/gm);
  return Array.from(lines, ([, name = '', value = '']) => [name, value]);
}
