import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import AppText from './AppText';
import Card from './Card';
import Divider from './Divider';

type ListSectionProps = { title?: string; footnote?: string; children: ReactNode };

/** A card of rows with a divider between them. */
export default function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.text}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
});
