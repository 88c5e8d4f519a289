const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
// Metro's reloading sockets cannot connect in airplane mode.
const METRO_SOCKETS = /^WebSocket connection to 'ws:\/\/localhost:\d+\/(hot|message)'/;

/** Makes Chromium unable to reach any other host, so that a stray request is seen and never sent. */
export const LOCAL_ONLY_ARGS = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

/** Collects what no test may cause: console errors, uncaught errors and requests that leave the machine. */
export function createWatchdog() {
  const problems = [];
  const expected = { request: [], error: [METRO_SOCKETS] };

  return {
    watch(context) {
      context.on('weberror', (event) =>
        problems.push({ kind: 'error', text: event.error().stack || `${event.error()}` }),
      );
      context.on('console', (message) => {
        if (message.type() !== 'error') return;
        const text = message.text();
        if (!text.startsWith('Failed to load resource')) problems.push({ kind: 'error', text });
        else problems.push({ kind: 'request', text: `${text} ${message.location().url}` });
      });
      context.on('request', (request) => {
        const { hostname, href } = new URL(request.url());
        if (hostname && !LOCAL_HOSTS.includes(hostname)) problems.push({ kind: 'outside', text: href });
      });
    },

    /** Lets requests fail whose reason or address matches, such as `/status of 401/` or `/\/tasks$/`. */
    expectFailedRequest: (pattern) => void expected.request.push(pattern),

    /** Lets an error that the test provokes reach the console. */
    expectError: (pattern) => void expected.error.push(pattern),

    unexpected: () => problems.filter(({ kind, text }) => !expected[kind]?.some((pattern) => pattern.test(text))),
  };
}
