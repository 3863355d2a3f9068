import '@/tests/support/setup';

const sendRequest = XMLHttpRequest.prototype.send;

// Undoes disconnectNetwork.
afterEach(() => {
  XMLHttpRequest.prototype.send = sendRequest;
});
