import { readCloses, readIndexCloses } from '@egx/server/pipeline/history/archive-closes';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const directory = createTemporaryDirectory();

function readRows(...rows) {
  const lines = ['date;symbol;close;volume', '2025-01-15;COMI;40;1', ...rows];
  return readCloses(directory.writeFile('closes.csv', lines.join('\n')));
}

test.each(['12500', '12500.0', '12,500', '١٢٥٠٠'])('reads the volume %s', async (text) => {
  expect((await readRows(`2025-01-16;COMI;50;${text}`)).closes).toMatchObject([{ volume: 12_500 }]);
});

test.each(['48,61;1', '0;1', '50;12.500'])('sets aside the close and volume %s', async (cells) => {
  expect(await readRows(`2025-01-16;COMI;${cells}`)).toMatchObject({
    closes: [],
    rejections: [{ location: 'closes.csv:3' }],
  });
});

test('sets aside a second close of one share and day', async () => {
  expect(await readRows('2025-01-16;COMI;50;1', '2025-01-16;COMI;51;1')).toMatchObject({
    closes: [{ last: 50 }],
    rejections: [{ location: 'closes.csv:4' }],
  });
});

test('an ambiguous date fails the file', async () => {
  await expect(readRows('02/03/2025;COMI;50;1')).rejects.toThrow('Pass --date-order');
});

test('reads the closes of known indices, and sets aside another', async () => {
  const lines = [
    'date,index,close',
    '2025-01-15,EGX30,30000',
    '2025-01-16,egx 30,30300',
    '2025-01-16,EGX100,9000',
  ];
  expect(await readIndexCloses(directory.writeFile('index-closes.csv', lines.join('\n')))).toMatchObject({
    quotes: [{ indexCode: 'EGX30', last: 30_300, changePct: 1 }],
    rejections: [{ location: 'index-closes.csv:4' }],
  });
});
