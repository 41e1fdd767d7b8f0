import { HISTORY_LINK } from '@contract/links';
import type { PushMessage } from '@services/pushService';

export const TEST_PUSH_MESSAGE: PushMessage = {
  title: 'テスト通知',
  body: 'タップすると履歴を開きます。',
  link: HISTORY_LINK,
  wasTapped: false,
};
