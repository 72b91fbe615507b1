import { parseCodeInput } from './signInCode';

test.each([
  ['a typed digit', '408', '40', '408'],
  ['a code with a space', '408 215', '', '408215'],
  ['a code pasted after a wrong one', '111111408215', '111111', '408215'],
  ['a code pasted after a partial one', '40408215', '40', '408215'],
  ['a digit typed after a wrong code', '1111114', '111111', '4'],
])('parses %s', (_, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
