import { format } from 'node:util';

// Fails a test that logs an error or a warning. A test that expects one replaces the method with jest.spyOn.
const messages: string[] = [];

for (const methodName of ['error', 'warn'] as const) {
  const printMessage = console[methodName];
  console[methodName] = (...values) => {
    messages.push(`console.${methodName}: ${format(...values)}`);
    printMessage(...values);
  };
}

afterEach(() => expect(messages.splice(0)).toEqual([]));
