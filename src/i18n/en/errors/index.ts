import { accountsErrors } from './accounts';
import { authErrors } from './auth';
import { commonErrors } from './common';
import { groupsErrors } from './groups';
import { paymentsErrors } from './payments';
import { payoutsErrors } from './payouts';
import { recordsErrors } from './records';

export const errors = {
  ...commonErrors,
  ...accountsErrors,
  ...authErrors,
  ...groupsErrors,
  ...paymentsErrors,
  ...payoutsErrors,
  ...recordsErrors,
};
