import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams, SignedInParams } from './routes';

/** The backend serves both the API and the web app, so no path here is also an API GET route. */
const SIGNED_IN_PATHS: Record<keyof SignedInParams, string> = {
  GroupCreate: 'new-group',
  GroupDetail: 'group/:groupId',
  GroupSettings: 'group/:groupId/settings',
  Invite: 'group/:groupId/invite',
  Join: 'join/:code?',
  AddFriend: 'new-friend',
  ExpenseForm: 'expense-form',
  IouForm: 'iou-form',
  ExpenseDetail: 'expense/:expenseId',
  RecurringBills: 'group/:groupId/repeating',
  Totals: 'group/:groupId/totals',
  SettleUp: 'group/:groupId/settle',
  PaymentForm: 'group/:groupId/payment',
  TransferExplanation: 'group/:groupId/why',
  Checkout: 'checkout/:expenseId',
  FriendDetail: 'friend/:friendId',
  FriendSettleUp: 'friend/:friendId/settle',
  CsvImport: 'import',
  Charts: 'charts',
  ChartExpenses: 'charts/:currency',
  Search: 'search',
  Conversion: 'group/:groupId/convert',
  ReceiptViewer: 'receipt',
  Paywall: 'pro',
  DeletedItems: 'account/deleted',
  UnsentChanges: 'account/unsent',
  EditProfile: 'account/profile',
  NotificationSettings: 'account/notifications',
  Password: 'account/password',
  Support: 'account/support',
  DeleteAccount: 'account/delete',
};

export const LINKING_CONFIG: LinkingOptions<RootParams>['config'] = {
  // Puts the tabs below a screen that a link opens, so that it has a way back.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Groups: '', Friends: 'friends', Activity: 'feed', Account: 'account' } },
    ...SIGNED_IN_PATHS,
  },
};
