import type { PushMessage } from '@services/pushService';

export const TEST_PUSH_MESSAGE: PushMessage = {
  title: 'テスト通知',
  body: 'タップすると履歴を開きます。',
  link: 'machikagi://history',
  wasTapped: false,
};
