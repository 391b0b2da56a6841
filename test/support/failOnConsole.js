import {format} from 'node:util';

// A warning or error on the console fails the test that caused it.
const messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...args) => messages.push(format(...args));
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Console output:\n${unexpectedMessages.join('\n\n')}`);
  }
});
