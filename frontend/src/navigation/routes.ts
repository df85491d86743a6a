import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Groups: undefined;
  Friends: undefined;
  Activity: undefined;
  Account: undefined;
};

/** With no parameter, the form asks whom the new entry is shared with. */
interface EntryFormParams {
  groupId?: string;
  /** A private entry with this friend. */
  friendId?: string;
  /** Edits this entry. */
  expenseId?: string;
  /** Edits the future copies of this series in the group `groupId`. */
  seriesId?: string;
  duplicateOfId?: string;
  /** Corrects this refused queue entry. */
  queueEntryId?: string;
}

/** Every parameter is a string, so that it survives in a URL. */
export type SignedInParams = {
  GroupCreate: undefined;
  GroupDetail: { groupId: string };
  GroupSettings: { groupId: string };
  Invite: { groupId: string; personId?: string };
  Join: { code?: string } | undefined;
  AddFriend: undefined;
  ExpenseForm: EntryFormParams | undefined;
  IouForm: EntryFormParams | undefined;
  ExpenseDetail: { expenseId: string };
  RecurringBills: { groupId: string };
  Totals: { groupId: string };
  SettleUp: { groupId: string };
  PaymentForm: {
    groupId: string;
    expenseId?: string;
    queueEntryId?: string;
    fromPersonId?: string;
    toPersonId?: string;
    currency?: string;
    paymentMethod?: string;
  };
  TransferExplanation: {
    groupId: string;
    fromPersonId: string;
    toPersonId: string;
    currency: string;
  };
  Checkout: { expenseId: string };
  FriendDetail: { friendId: string };
  FriendSettleUp: { friendId: string };
  CsvImport: undefined;
  Charts: { groupId?: string } | undefined;
  ChartExpenses: {
    currency: string;
    groupId?: string;
    categoryId?: string;
    from?: string;
    to?: string;
    measure?: 'myShare';
  };
  Search: { groupId?: string } | undefined;
  Conversion: { groupId: string; expenseId?: string };
  ReceiptViewer: { receiptUrl: string };
  Paywall: undefined;
  DeletedItems: undefined;
  UnsentChanges: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Password: undefined;
  Support: undefined;
  DeleteAccount: undefined;
};

export type RootParams = SignedInParams & {
  SignIn: undefined;
  VerifyCode: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- useNavigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends RootParams {}
  }
}
