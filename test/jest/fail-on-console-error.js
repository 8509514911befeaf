const { format } = require('node:util');

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

// A test that expects an error asserts on `console.error` and then calls its `mockClear`.
afterEach(() => {
  const messages = consoleError.mock.calls.map((call) => format(...call));
  consoleError.mockRestore();
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});
