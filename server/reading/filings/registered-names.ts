import { tokenizeText } from '@egx/rules/folding';
import { orderBy } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../../model/company';
import { findShareLines, type ShareLines } from '../../model/share-lines';

/** Shorter names are parts of other companies' names. */
const MIN_KEY_LENGTH = 6;
const LEGAL_FORMS = new Set(['شركه', 'الشركه', 'company', 'co', 'the', 'for', 'and', 'sae']);

const namesByDirectory = new WeakMap<CompanyDirectory, { key: string; company: Company }[]>();

/** Returns the share lines of the company whose registered name `text` contains, whatever its spacing and spelling. */
export function findCompanyByName(text: string, directory: CompanyDirectory): ShareLines {
  const names = namesByDirectory.get(directory) ?? listNames(directory);
  namesByDirectory.set(directory, names);
  const textKey = createKey(text);
  // An old filing with a former symbol and no ISIN registers a listed company a second time.
  const [match] = orderBy(
    names.filter(({ key }) => textKey.includes(key)),
    [({ key }) => key.length, ({ company }) => company.isListed],
    ['desc', 'desc'],
  );
  return match ? findShareLines(match.company, directory) : [];
}

/** A registered name may end with a brand after a dash or in parentheses, which notices leave out or spell otherwise. */
function listNames({ companies }: CompanyDirectory): { key: string; company: Company }[] {
  return companies.flatMap((company) =>
    [company.nameAr ?? '', company.nameEn ?? '']
      .flatMap((name) => [name, name.split(/ ?[-–(] | [-–(]/)[0] ?? ''])
      .map((name) => ({ key: createKey(name), company }))
      .filter(({ key }) => key.length >= MIN_KEY_LENGTH),
  );
}

function createKey(text: string): string {
  return tokenizeText(text)
    .filter((token) => !LEGAL_FORMS.has(token))
    .join('');
}
