import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Order } from '@contract/exchange';
import type { HistoryRow } from '@contract/ledger';
import type { LotteryResult } from '@contract/lottery';
import type { Receipt } from '@contract/payments';

export type TabParamList = {
  Home: undefined;
  Shops: undefined;
  Pay: undefined;
  Notices: undefined;
  Menu: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string } | undefined;
  SignInCode: { phoneLastDigits: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MemberCard: undefined;
  History: { currency: 'points' | 'keys' } | undefined;
  Receipt: { row: HistoryRow };

  ShopCodeEntry: undefined;
  PaymentAmount: { qrToken: string };
  PaymentComplete: { receipt: Receipt };

  Quests: undefined;
  Advert: { quest: 'video' | 'health' };
  SpotMap: undefined;
  TreasureBox: { result: LotteryResult } | undefined;

  ShopDetail: { shopId: string };
  NoticeDetail: { noticeId: string };
  Surveys: undefined;
  SurveyDetail: { surveyId: string };
  Exchange: undefined;
  ExchangeItem: { itemId: string };
  ExchangeComplete: { order: Order };
  Orders: undefined;
  OrderDetail: { order: Order };

  Profile: undefined;
  ChangePassword: undefined;
  Security: undefined;
  SmsVerification: undefined;
  DeleteAccount: undefined;
  NotificationSettings: undefined;
  Language: undefined;
  Theme: undefined;
  Help: undefined;
  Contact: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
