import { StackActions, useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Notice } from '../../../components/common/Notice';
import { NoticeButton } from '../../../components/common/NoticeButton';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { formatShortDate } from '../../../locales/formats';
import type { CompletedTest } from '../../../services/api/completedTest';
import type { Child } from '../../../services/api/types';
import { useUser } from '../../../shared/redux/hooks';
import { useTheme } from '../../../styles/theme';
import { AcuityCard } from './AcuityCard';
import { DetailsCard } from './DetailsCard';
import { OutcomeCard } from './OutcomeCard';
import { ReminderPrompt } from './ReminderPrompt';
import { ReportSheet } from './ReportSheet';
import { SymptomNotice } from './SymptomNotice';

interface CompletedResultProps {
  test: CompletedTest;
  child: Child;
}

export function CompletedResult({
  test,
  child,
}: CompletedResultProps): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isInKorea = useUser()?.region === 'KR';
  const [isReportOpen, setIsReportOpen] = useState(false);

  const latestTest = child.latestCompletedTest;
  const newerTest =
    latestTest && moment(latestTest.finishedAt).isAfter(test.finishedAt)
      ? latestTest
      : null;
  const needsDoctor = test.outcome !== 'normal' || test.symptoms.length > 0;
  const isSpecialistOffered = isInKorea && needsDoctor;
  const needsLocalDoctor = !isInKorea && needsDoctor;

  function openReport(): void {
    setIsReportOpen(true);
  }

  function openHospitalList(): void {
    navigation.navigate('HospitalList', { testId: test.id });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          action={
            <IconButton
              icon="share-variant-outline"
              label={t('report.share')}
              onPress={openReport}
            />
          }
        />
      }
      footer={
        <View style={layoutStyles.wrappingRow}>
          {isSpecialistOffered && (
            <Button
              icon="hospital-building"
              label={t('findSpecialist')}
              onPress={openHospitalList}
              style={layoutStyles.grow}
            />
          )}
          {needsLocalDoctor && (
            <Button
              icon="share-variant-outline"
              label={t('report.share')}
              onPress={openReport}
              style={layoutStyles.grow}
            />
          )}
          <Button
            variant={needsDoctor ? 'outline' : 'primary'}
            label={t('common:done')}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
            style={layoutStyles.grow}
          />
        </View>
      }
    >
      <ScrollContent>
        {newerTest && (
          <Notice
            tone="accent"
            icon="history"
            message={t('newerResult', {
              date: formatShortDate(newerTest.finishedAt),
            })}
          >
            <NoticeButton
              tone="accent"
              label={t('openNewerResult')}
              onPress={() =>
                navigation.navigate('Result', { testId: newerTest.id })
              }
            />
          </Notice>
        )}
        <SymptomNotice
          symptoms={test.symptoms}
          onFindClinic={isInKorea ? openHospitalList : undefined}
        />
        <OutcomeCard test={test} childName={child.name} isLatest={!newerTest} />
        {needsLocalDoctor && (
          <Notice
            tone="caution"
            icon="map-marker-outline"
            title={t('localDoctor.title')}
            message={t('localDoctor.message')}
          />
        )}
        <AcuityCard test={test} />
        <View style={layoutStyles.row}>
          <Icon
            name="information-outline"
            size={20}
            color={colors.textSecondary}
          />
          <AppText variant="caption" isSecondary style={layoutStyles.fill}>
            {t('disclaimer')}
          </AppText>
        </View>
        <DetailsCard
          test={test}
          nextDueDate={newerTest ? null : child.nextDueDate}
          onShareReport={openReport}
        />
        <ReminderPrompt />
      </ScrollContent>
      <ReportSheet
        test={test}
        isVisible={isReportOpen}
        onDismiss={() => setIsReportOpen(false)}
      />
    </Screen>
  );
}
