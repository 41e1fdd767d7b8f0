import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import type { SurveySummary } from '@contract/surveys';

import SurveyCard from './SurveyCard';

function getSection({ status }: SurveySummary): 'open' | 'finished' {
  return status === 'open' ? 'open' : 'finished';
}

export default function SurveysScreen({ navigation }: RootScreenProps<'Surveys'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('listSurveys', {});

  const surveys = query.data?.surveys ?? [];
  const sections = surveys.map(getSection);
  const items = surveys.map((survey, index) => ({
    survey,
    isFirstOfSection: sections[index] !== sections[index - 1],
  }));

  const emptyState = (
    <EmptyState
      artwork="survey"
      title={t('surveys.empty.title')}
      message={t('surveys.empty.message')}
    >
      <Button label={t('surveys.empty.action')} onPress={() => navigation.navigate('Quests')} />
    </EmptyState>
  );

  return (
    <Screen title={t('surveys.title')} isScrollable={false}>
      <QueryList
        query={query}
        items={items}
        emptyState={emptyState}
        keyExtractor={({ survey }) => survey.id}
        renderItem={({ item: { survey, isFirstOfSection } }) => (
          <View>
            {isFirstOfSection && (
              <AppText
                role="heading"
                variant="secondaryBold"
                color="textSecondary"
                style={styles.section}
              >
                {t(`surveys.sections.${getSection(survey)}`)}
              </AppText>
            )}
            <SurveyCard
              survey={survey}
              onPress={() => navigation.navigate('SurveyDetail', { surveyId: survey.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.xs, paddingBottom: spacing.sm },
});
