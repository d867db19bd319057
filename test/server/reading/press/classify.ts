import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { classifyPressItem } from '@egx/server/reading/press/classify-press-item';

const COMPANIES = loadBundledCompanies().slice(0, 1);

export function classifyWithCompany(title: string, body = '') {
  return classifyPressItem({ title, body }, COMPANIES);
}

export function classifyWithoutCompany(title: string, body = '') {
  return classifyPressItem({ title, body }, []);
}
