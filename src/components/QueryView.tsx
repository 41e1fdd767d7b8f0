import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

import ErrorState from './ErrorState';
import RefreshWarning from './RefreshWarning';
import SkeletonList from './SkeletonList';

/** The part of a TanStack Query result that decides which state shows. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's skeleton, error or data. Data that could not be refreshed stays, with a warning. */
export default function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data !== undefined) {
    return (
      <>
        {query.error && <RefreshWarning isRetrying={query.isFetching} onRetry={query.refetch} />}
        {children(query.data)}
      </>
    );
  }

  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
