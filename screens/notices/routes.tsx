import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import NoticeDetailScreen from './NoticeDetailScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';

export const noticeRoutes: ReactElement = (
  <>
    <RootStack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
