import { extractCode, findEmailError, normalizeEmail } from './signIn';

test.each([' Viewer@Example.com ', 'ｖｉｅｗｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'the email "%s" is normalized',
  text => {
    expect(normalizeEmail(text)).toBe('viewer@example.com');
  },
);

test.each(['', 'viewer', 'viewer@example', 'a b@example.com', 'viewer@example..com'])(
  'the email "%s" is invalid',
  text => {
    expect(findEmailError(text)).toBe('Enter a valid email address.');
  },
);

test.each(['481 203', 'Your code: 481-203.', '４８１２０３'])(
  'the code in "%s" is extracted',
  text => {
    expect(extractCode(text)).toBe('481203');
  },
);
