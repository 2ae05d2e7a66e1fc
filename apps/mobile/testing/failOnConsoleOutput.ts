/** Fails a test that logs an error or a warning. A test that expects one spies on `console`. */
import { format } from 'node:util';

const unexpectedMessages: Error[] = [];

for (const methodName of ['error', 'warn'] as const) {
  // Throwing here would be caught by the code under test, or change what it does.
  console[methodName] = (...parameters: unknown[]) => {
    unexpectedMessages.push(new Error(`console.${methodName}: ${format(...parameters)}`));
  };
}

afterEach(() => {
  const [firstMessage] = unexpectedMessages.splice(0);
  if (firstMessage) throw firstMessage;
});
