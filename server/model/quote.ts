export interface Quote {
  companyId: string;
  last: number;
  changePct: number;
  currency: string;
  marketValue: number | null;
  asOf: Date;
}
