import type { ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { isRefusedFor } from '@/utils/isRefusedFor';

import AnsweredSurvey from './AnsweredSurvey';
import SurveyForm from './SurveyForm';

export default function SurveyDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SurveyDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getSurvey', { surveyId: route.params.surveyId });
  const survey = query.data?.survey;

  if (isRefusedFor(query.error, 'survey_not_found')) {
    return (
      <Screen title={t('surveys.title')}>
        <EmptyState title={t('surveys.notFound.title')} message={t('surveys.notFound.message')}>
          <Button
            label={t('surveys.notFound.action')}
            onPress={() => navigation.popTo('Surveys')}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (!survey) {
    return (
      <Screen title={t('surveys.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  if (survey.answers) return <AnsweredSurvey survey={survey} answers={survey.answers} />;
  return <SurveyForm survey={survey} />;
}
