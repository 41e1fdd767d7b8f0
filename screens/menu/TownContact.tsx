import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import ListSection from '@/components/ListSection';
import TownArtwork from '@/components/TownArtwork';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { normalizeDigits } from '@contract/textInput';
import type { Town } from '@contract/town';

import MemberNumberRow from './MemberNumberRow';
import MenuRow from './MenuRow';

type TownContactProps = { town: Town; memberNumber: string };

/** Leaves out each detail that the town has not set. */
export default function TownContact({ town, memberNumber }: TownContactProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const { contactName, contactHours, contactPhone, contactEmail, termsUrl } = town;
  const hasPhoneOrEmail = contactPhone !== '' || contactEmail !== '';

  return (
    <>
      <Card style={styles.card}>
        <View style={[styles.sky, { backgroundColor: colors.header }]}>
          <TownArtwork />
        </View>
        <View style={styles.office}>
          <AppText role="heading" variant="heading" align="center">
            {contactName || t('menu.contact.townOffice')}
          </AppText>
          {contactHours !== '' && (
            <AppText color="textSecondary" align="center">
              {contactHours}
            </AppText>
          )}
          {!hasPhoneOrEmail && <AppText align="center">{t('menu.contact.visitOffice')}</AppText>}
        </View>
      </Card>
      {hasPhoneOrEmail && (
        <ListSection>
          {contactPhone !== '' && (
            <MenuRow
              icon="call-outline"
              tint="mint"
              title={t('menu.contact.call')}
              subtitle={contactPhone}
              onPress={() => openUrl(`tel:${normalizeDigits(contactPhone)}`)}
            />
          )}
          {contactEmail !== '' && (
            <MenuRow
              icon="mail-outline"
              tint="sky"
              title={t('menu.contact.sendEmail')}
              subtitle={contactEmail}
              onPress={() => openUrl(`mailto:${contactEmail}`)}
            />
          )}
        </ListSection>
      )}
      <ListSection footnote={t('menu.contact.advice')}>
        <MemberNumberRow memberNumber={memberNumber} />
      </ListSection>
      {termsUrl !== null && (
        <ListSection>
          <MenuRow
            icon="document-text-outline"
            tint="amber"
            title={t('auth.signUp.readTerms')}
            onPress={() => openUrl(termsUrl)}
          />
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  sky: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  office: { gap: spacing.xs, padding: spacing.card },
});
