import { createCompanyDirectory } from '@egx/server/model/company';
import { findCompanyByName } from '@egx/server/reading/filings/registered-names';
import { readUnregisteredIssuer } from '@egx/server/reading/issuer';
import { describe, expect, test } from 'vitest';
import { createOfficialItem, DIRECTORY, readOfficialItem } from '../../support/reading';

describe('the companies of a filing', () => {
  test.each([
    ['a symbol', 'Notice (GLAS.CA)', ''],
    ['a symbol with stray parentheses', 'بيان ((GLAS.CA', ''],
    ['a former symbol', 'Notice (OGLS.CA)', ''],
    ['an ISIN under "Symbols"', 'Notice', 'Symbols: EGS00011C011'],
    ["an ISIN beside another company's symbol", 'Notice (PAPR.CA)', 'ISIN Code : EGS00011C011'],
    ['a name in prose', 'الرقابة المالية توافق على زيادة رأس مال الواحة للزجاج', ''],
  ])('are found by %s', (_, title, body) => {
    expect(readOfficialItem(title, body).companyIds).toEqual(['GLAS']);
  });

  test.each(['(DUALA.CA-DUAL.CA)', '(DUAL.CA,DUALA.CA)'])('are both lines of %s, pounds first', (symbols) => {
    expect(readOfficialItem(`Marsa Bank ${symbols}`).companyIds).toEqual(['DUAL', 'DUALA']);
  });

  test.each(['Oasis Glass (GLAS.CA)', 'Papyrus Paper (PAPR.CA)'])(
    'start with the target of an offer filed by %s',
    (issuer) => {
      const body = 'A tender offer submitted by Papyrus Paper for the shares of Oasis Glass';
      expect(readOfficialItem(`${issuer} - Release from FRA`, body).companyIds).toEqual(['GLAS', 'PAPR']);
    },
  );

  test('do not make a bidder the target of its own offer', () => {
    const body = 'عرض الشراء المقدم من شركة البردي للورق على أسهم شركة النورس';
    expect(readOfficialItem('البردي للورق (PAPR.CA)', body).facts).toEqual({
      action: 'acquisition',
      bidder: { ar: 'شركة البردي للورق' },
    });
  });
});

test('a name that an unlisted company shares finds the listed one', () => {
  const company = DIRECTORY.findById('GLAS');
  const unlistedCopy = { ...company, id: 'OLD.CA', symbol: 'OLD.CA', isin: null, isListed: false };
  const directory = createCompanyDirectory([unlistedCopy, company]);
  expect(findCompanyByName(company.nameAr, directory)).toEqual([company]);
});

describe('readUnregisteredIssuer', () => {
  function readIssuer(...itemFields) {
    return readUnregisteredIssuer(createOfficialItem(...itemFields), DIRECTORY);
  }

  test('returns a new issuer with its ISIN as id', () => {
    expect(
      readIssuer(
        'Gull Foods (GULL.CA) - BoD Decisions',
        'Company Name : Gull Foods\nISIN Code : EGS00051C016',
      ),
    ).toEqual({
      id: 'EGS00051C016',
      isin: 'EGS00051C016',
      symbol: 'GULL.CA',
      nameEn: 'Gull Foods',
    });
  });

  test('does not name an issuer after its subscription right', () => {
    expect(readIssuer('Notice (GULL_r1.CA)', 'Company Name : Rights Issue Of Gull Foods -1')).toEqual({
      id: 'GULL.CA',
      symbol: 'GULL.CA',
    });
  });

  test('returns a new issuer that has only a symbol', () => {
    expect(readIssuer('Board meets', '', { symbol: 'GULL.CA' })).toEqual({
      id: 'GULL.CA',
      symbol: 'GULL.CA',
    });
  });

  test('returns the name that a known issuer lacks', () => {
    expect(readIssuer('أبو منجل للسمسرة (BOND.CA) - بيان', 'اسم الشركة : أبو منجل للسمسرة')).toEqual({
      id: 'BOND',
      symbol: 'BOND.CA',
      nameAr: 'أبو منجل للسمسرة',
    });
  });

  test.each([
    ['a known issuer', 'Oasis Glass (GLAS.CA)', 'Company Name : Oasis'],
    ['a known ISIN with a new symbol', 'Oasis Glass (OASG.CA)', 'ISIN Code : EGS00011C011'],
    ['a subscription right', 'Rights of Oasis Glass (GLAS_r1.CA)', 'ISIN Code : EGS90011C019'],
    ['a bond', 'Ibis Leasing (IBIS02C=CA)', ''],
    ['a fund', 'وثائق صندوق أبو منجل (IBISF.CA)', 'كود الترقيم الدولي : EGS00061C017'],
  ])('returns null for %s', (_, title, body) => {
    expect(readIssuer(title, body)).toBeNull();
  });

  test('returns null for a press item', () => {
    expect(readIssuer('Gull Foods (GULL.CA) expands', '', { kind: 'news' })).toBeNull();
  });
});
