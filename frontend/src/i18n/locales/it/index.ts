import account from './account.json';
import activity from './activity.json';
import auth from './auth.json';
import backup from './backup.json';
import charts from './charts.json';
import conversion from './conversion.json';
import csv from './csv.json';
import deletedItems from './deletedItems.json';
import errors from './errors.json';
import expenseDetail from './expenseDetail.json';
import expenseForm from './expenseForm.json';
import friends from './friends.json';
import groupDetail from './groupDetail.json';
import groupList from './groupList.json';
import groupSettings from './groupSettings.json';
import invitations from './invitations.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import payments from './payments.json';
import photos from './photos.json';
import pro from './pro.json';
import receipts from './receipts.json';
import recovery from './recovery.json';
import search from './search.json';
import settleUp from './settleUp.json';
import shared from './shared.json';
import totals from './totals.json';
import unsentChanges from './unsentChanges.json';

export const it = {
  account,
  activity,
  auth,
  backup,
  charts,
  conversion,
  csv,
  deletedItems,
  errors,
  expenseDetail,
  expenseForm,
  friends,
  groupDetail,
  groupList,
  groupSettings,
  invitations,
  navigation,
  notifications,
  payments,
  photos,
  pro,
  receipts,
  recovery,
  search,
  settleUp,
  shared,
  totals,
  unsentChanges,
};
