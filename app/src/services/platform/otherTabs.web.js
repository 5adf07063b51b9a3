const channel = new BroadcastChannel('watchpost:session');

export const otherTabs = {
  tell: (message) => channel.postMessage(message),
  listen(onMessage) {
    channel.onmessage = ({ data }) => onMessage(data);
  },
};
