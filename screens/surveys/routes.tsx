import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import SurveyDetailScreen from './SurveyDetailScreen';
import SurveysScreen from './SurveysScreen';

export const surveyRoutes: ReactElement = (
  <>
    <RootStack.Screen name="Surveys" component={SurveysScreen} />
    <RootStack.Screen name="SurveyDetail" component={SurveyDetailScreen} />
  </>
);
