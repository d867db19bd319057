import { expect, test } from 'vitest';
import { readTopic } from '../../support/reading';

test.each([
  'طرح 30% من أسهم النورس بسعر 6.4 جنيه للسهم والاكتتاب من 24 يناير حتى 28 يناير',
  'Gull Foods to float 30% at EGP 6.4 per share, with subscription from 24 to 28 January',
])('reads the terms of "%s"', (title) => {
  expect(readTopic('ipo', title).facts).toEqual({
    stakePercent: 30,
    pricePerShare: 6.4,
    currency: 'EGP',
    subscriptionStart: '2027-01-24',
    subscriptionEnd: '2027-01-28',
  });
});

test.each([
  ['a price range', 'طرح النورس بسعر يتراوح بين 6 و7 جنيهات للسهم'],
  ['a price range with a hyphen', 'Gull Foods prices IPO at EGP 6-7 per share'],
  ['a stake range', 'Gull Foods to float 20-30% stake'],
  ['a ceiling', 'Gull Foods to float up to 30% of its shares'],
  ['a fair value', 'القيمة العادلة لطرح النورس 9 جنيهات للسهم'],
  ['a par value', 'قيد أسهم النورس بقيمة اسمية 50 قرشًا للسهم'],
])('reads no terms from %s', (_, title) => {
  expect(readTopic('ipo', title).facts).toEqual({});
});
