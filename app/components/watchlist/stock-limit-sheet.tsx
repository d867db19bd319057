import { MAX_GUEST_STOCKS, MAX_USER_STOCKS } from '@egx/rules/limits';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { openSignIn } from '../../navigation/open-sign-in';
import { useWatchlist } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useCompanies } from '../company/companies-query';
import { CompanyName } from '../company/company-name';

const useSheetStore = create(() => ({ isOpen: false, refusedCompanyIds: [] as string[] }));

/** `refusedCompanyIds` are stocks that the list showed until the server refused them. */
export function showStockLimitSheet(refusedCompanyIds: string[] = []): void {
  Keyboard.dismiss();
  useSheetStore.setState({ isOpen: true, refusedCompanyIds: uniq(refusedCompanyIds) });
}

function closeSheet(): void {
  useSheetStore.setState({ isOpen: false });
}

export function StockLimitSheet(): ReactNode {
  const { t } = useLingui();
  const { isOpen, refusedCompanyIds } = useSheetStore();
  const isGuestList = useWatchlist(({ outbox }) => outbox === null);
  return (
    <Sheet title={t`Your list is full`} isOpen={isOpen} onClose={closeSheet}>
      {isGuestList ? <GuestLimit /> : <AccountLimit refusedCompanyIds={refusedCompanyIds} />}
    </Sheet>
  );
}

function GuestLimit(): ReactNode {
  const { t } = useLingui();

  function continueToSignIn(): void {
    closeSheet();
    openSignIn();
  }

  return (
    <>
      <Text color="muted">
        {t`Without an account you can follow up to ${plural(MAX_GUEST_STOCKS, { one: '# stock', other: '# stocks' })}. Sign in to follow up to ${MAX_USER_STOCKS} and get alerts. Your list comes with you.`}
      </Text>
      <Button label={t`Sign in or create an account`} onPress={continueToSignIn} />
      <Button label={t`Not now`} variant="plain" onPress={closeSheet} />
    </>
  );
}

function AccountLimit({ refusedCompanyIds }: { refusedCompanyIds: string[] }): ReactNode {
  const { t } = useLingui();
  const { companies = [] } = useCompanies();
  const refusedCompanies = companies.filter(({ id }) => refusedCompanyIds.includes(id));
  const refusedCount = refusedCompanyIds.length;
  return (
    <>
      <Text color="muted">
        {t`You can follow up to ${plural(MAX_USER_STOCKS, { one: '# stock', other: '# stocks' })}. Remove one to add another.`}
      </Text>
      {refusedCount > 0 && (
        <Text variant="bodyStrong">
          {t`${plural(refusedCount, { one: '# stock was not added to your account:', other: '# stocks were not added to your account:' })}`}
        </Text>
      )}
      {refusedCompanies.map((company) => (
        <Card key={company.id}>
          <Row>
            <CompanyName company={company} />
          </Row>
        </Card>
      ))}
      <Button label={t`OK`} onPress={closeSheet} />
    </>
  );
}
