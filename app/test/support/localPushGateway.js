/** A PushGateway with no phone behind it: it logs its token, and receives what a test fires. */
export function createLocalPushGateway(log = console.log) {
  const handlers = new Set();
  const token = 'local-push-gateway-token';
  return {
    async register() {
      log(`Push token: ${token}`);
      return token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionState: async () => 'granted',
    fire: (message) => Promise.all([...handlers].map((handler) => handler(message))),
  };
}
