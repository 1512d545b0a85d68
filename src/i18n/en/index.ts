import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { draw } from './draw';
import { errors } from './errors';
import { groupDetail } from './groupDetail';
import { groupForm } from './groupForm';
import { groupManage } from './groupManage';
import { groups } from './groups';
import { home } from './home';
import { ledger } from './ledger';
import { lock } from './lock';
import { notifications } from './notifications';
import { pay } from './pay';
import { payouts } from './payouts';
import { receipts } from './receipts';
import { reviewQueue } from './reviewQueue';
import { settings } from './settings';

export const en = {
  auth,
  calendar,
  common,
  draw,
  errors,
  groupDetail,
  groupForm,
  groupManage,
  groups,
  home,
  ledger,
  lock,
  notifications,
  pay,
  payouts,
  receipts,
  reviewQueue,
  settings,
};
