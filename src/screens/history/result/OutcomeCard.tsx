import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Mascot } from '../../../components/common/Mascot';
import { OutcomeBadge } from '../../../components/common/OutcomeBadge';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatShortDate } from '../../../locales/formats';
import type { CompletedTest } from '../../../services/api/completedTest';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { interpretTest } from './interpretation';

interface OutcomeCardProps {
  test: CompletedTest;
  childName: string;
  isLatest: boolean;
}

export function OutcomeCard({
  test,
  childName,
  isLatest,
}: OutcomeCardProps): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { headline, reasons, advice, isRetestOffered } = interpretTest(test);
  const title = t(`headline.${headline}`, { name: childName });
  const findings = reasons
    .map(reason => t(`reason.${reason}`, { age: test.ageYears }))
    .join(' ');
  useAnnouncement(`${t(`common:outcome.${test.outcome}`)}. ${title}`);
  return (
    <Card>
      <View style={layoutStyles.row}>
        <OutcomeBadge outcome={test.outcome} symptoms={test.symptoms} />
        <AppText
          variant="caption"
          isSecondary
          align="right"
          style={layoutStyles.fill}
        >
          {formatShortDate(test.finishedAt)} ·{' '}
          {t(test.withGlasses ? 'withGlasses' : 'withoutGlasses')}
        </AppText>
      </View>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText isSecondary>{findings}</AppText>
      <View style={styles.advice}>
        <Mascot size={44} />
        <View accessible style={layoutStyles.fill}>
          <AppText variant="captionStrong" style={styles.adviceTitle}>
            {t('adviceTitle')}
          </AppText>
          <AppText variant="caption">{t(`advice.${advice}`)}</AppText>
        </View>
      </View>
      {isLatest && isRetestOffered && (
        <Button
          isCompact
          variant="outline"
          icon="refresh"
          label={t('testAgain')}
          onPress={() =>
            navigation.navigate('TestSetup', { childId: test.childId })
          }
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  advice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  adviceTitle: { color: colors.primary },
}));
