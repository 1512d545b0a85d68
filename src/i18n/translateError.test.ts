import { recordServerTime } from '@/utils/serverClock';

import { i18n } from './index';
import { translateError } from './translateError';

const t = i18n.getFixedT('en');

function translateParameter(name: string, value: unknown): string {
  i18n.addResource('en', 'translation', 'errors.forbidden', `{{${name}}}`);
  return translateError(t, { code: 'forbidden', parameters: { [name]: value } });
}

it('translates a code into the given language', () => {
  expect(translateError(i18n.getFixedT('am'), { code: 'amount_too_large' })).toBe(
    'መጠኑ በጣም ትልቅ ነው።',
  );
});

it.each([new TypeError('x is undefined'), { code: 'added_later' }, { code: 'toString' }, null])(
  'gives the general message for %p',
  (error) => {
    expect(translateError(t, error)).toBe('Something went wrong. Please try again.');
  },
);

it.each([
  ['minimumAmount', 150050, '1,500.50 birr'],
  ['unlocksAt', '2027-01-10T12:46:00Z', '15:46'],
  ['startDate', '2027-02-01', '1 Feb 2027'],
  ['groupName', '<b>$t(common.you)</b>', '<b>$t(common.you)</b>'],
])('formats the parameter %s by its name', (name, value, expected) => {
  recordServerTime('2027-01-10T12:00:00Z');

  expect(translateParameter(name, value)).toBe(expected);
});
