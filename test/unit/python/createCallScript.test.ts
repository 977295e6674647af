import { runInNewContext } from 'node:vm';

import { createCallScript } from '@/src/webview/bridge';

it.each(['"); throw 1; ("', '`${1}` \\ </script>', '\r\n\u2028\0', '🐍 \ud83d'])(
  'passes %j as text',
  (code) => {
    const receiveCode = jest.fn();

    runInNewContext(createCallScript('receiveCode', code), { window: { receiveCode } });

    expect(receiveCode).toHaveBeenCalledWith(code);
  },
);
