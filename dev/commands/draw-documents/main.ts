import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { DOCUMENT_DIRECTORY } from '../../sample-market/document-stories';
import { findChromiumPath } from '../../tooling/browser/chromium';
import { runCommand } from '../../tooling/command';
import { LETTERS } from './letters';
import { PAGE_OPTIONS, renderLetter } from './render';

// Writes the sample market's PDFs. Run it after a change to letters.ts: npx tsx dev/commands/draw-documents/main.ts
await runCommand(async ({ addCleanup }) => {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  addCleanup(() => browser.close());
  const page = await browser.newPage(PAGE_OPTIONS);
  for (const [fileName, letter] of Object.entries(LETTERS))
    await writeFile(path.join(DOCUMENT_DIRECTORY, fileName), await renderLetter(page, letter));
});
