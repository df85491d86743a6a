import type { ComponentType } from 'react';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { EditProfileScreen } from '../features/account/EditProfileScreen';
import { PasswordScreen } from '../features/account/PasswordScreen';
import { SupportScreen } from '../features/account/SupportScreen';
import { ChartExpensesScreen } from '../features/charts/ChartExpensesScreen';
import { ChartsScreen } from '../features/charts/ChartsScreen';
import { ConversionScreen } from '../features/conversion/ConversionScreen';
import { CsvImportScreen } from '../features/csv/CsvImportScreen';
import { DeletedItemsScreen } from '../features/deletedItems/DeletedItemsScreen';
import { ExpenseDetailScreen } from '../features/expenseDetail/ExpenseDetailScreen';
import { ExpenseFormScreen } from '../features/expenseForm/ExpenseFormScreen';
import { IouFormScreen } from '../features/expenseForm/IouFormScreen';
import { FriendDetailScreen } from '../features/friends/FriendDetailScreen';
import { FriendSettleUpScreen } from '../features/friends/FriendSettleUpScreen';
import { GroupDetailScreen } from '../features/groupDetail/GroupDetailScreen';
import { RecurringBillsScreen } from '../features/groupDetail/RecurringBillsScreen';
import { GroupCreateScreen } from '../features/groupSettings/GroupCreateScreen';
import { GroupSettingsScreen } from '../features/groupSettings/GroupSettingsScreen';
import { AddFriendScreen } from '../features/invitations/AddFriendScreen';
import { InviteScreen } from '../features/invitations/InviteScreen';
import { JoinScreen } from '../features/invitations/JoinScreen';
import { NotificationSettingsScreen } from '../features/notifications/NotificationSettingsScreen';
import { CheckoutScreen } from '../features/payments/CheckoutScreen';
import { PaymentFormScreen } from '../features/payments/PaymentFormScreen';
import { PaywallScreen } from '../features/pro/PaywallScreen';
import { ReceiptViewerScreen } from '../features/receipts/ReceiptViewerScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettleUpScreen } from '../features/settleUp/SettleUpScreen';
import { TransferExplanationScreen } from '../features/settleUp/TransferExplanationScreen';
import { TotalsScreen } from '../features/totals/TotalsScreen';
import { UnsentChangesScreen } from '../features/unsentChanges/UnsentChangesScreen';
import type { ScreenProps, SignedInParams } from './routes';

export const SIGNED_IN_SCREENS: {
  [Name in keyof SignedInParams]: ComponentType<ScreenProps<Name>>;
} = {
  GroupCreate: GroupCreateScreen,
  GroupDetail: GroupDetailScreen,
  GroupSettings: GroupSettingsScreen,
  Invite: InviteScreen,
  Join: JoinScreen,
  AddFriend: AddFriendScreen,
  ExpenseForm: ExpenseFormScreen,
  IouForm: IouFormScreen,
  ExpenseDetail: ExpenseDetailScreen,
  RecurringBills: RecurringBillsScreen,
  Totals: TotalsScreen,
  SettleUp: SettleUpScreen,
  PaymentForm: PaymentFormScreen,
  TransferExplanation: TransferExplanationScreen,
  Checkout: CheckoutScreen,
  FriendDetail: FriendDetailScreen,
  FriendSettleUp: FriendSettleUpScreen,
  CsvImport: CsvImportScreen,
  Charts: ChartsScreen,
  ChartExpenses: ChartExpensesScreen,
  Search: SearchScreen,
  Conversion: ConversionScreen,
  ReceiptViewer: ReceiptViewerScreen,
  Paywall: PaywallScreen,
  DeletedItems: DeletedItemsScreen,
  UnsentChanges: UnsentChangesScreen,
  EditProfile: EditProfileScreen,
  NotificationSettings: NotificationSettingsScreen,
  Password: PasswordScreen,
  Support: SupportScreen,
  DeleteAccount: DeleteAccountScreen,
};

/** These show the paywall to a free user, and the feature itself after the purchase. */
export const PRO_SCREEN_NAMES: string[] = ['Charts', 'ChartExpenses', 'Search', 'Conversion'];
