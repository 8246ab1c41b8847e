import openApiDocument from '../../../server/openapi.json';
import { en } from '../../src/locales/en';

/** The description of an error response names each code in parentheses. */
const ERROR_CODE_PATTERN = /(?<=\()[a-z][A-Za-z\d]+(?=\))/g;

it('has a sentence for every error code that a route documents', () => {
  const codes = Object.values(openApiDocument.paths)
    .flatMap(pathItem => Object.values(pathItem))
    .flatMap(operation => Object.values(operation.responses))
    .flatMap(({ description }) => description.match(ERROR_CODE_PATTERN) ?? []);

  expect(codes).toContain('timeInFuture');
  expect(codes.filter(code => !(code in en.errors))).toEqual([]);
});
