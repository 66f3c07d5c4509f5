const CHANNELS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Makes each way to the network throw for the rest of the file, and gives the spy that saw it. */
export function turnOnAirplaneMode() {
  const network = jest.fn(() => {
    throw new Error('The app reached for the network.');
  });
  for (const name of CHANNELS) {
    Object.defineProperty(globalThis, name, { value: network, configurable: true, writable: true });
  }
  return network;
}
