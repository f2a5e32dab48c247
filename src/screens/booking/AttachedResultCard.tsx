import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TestSummary } from '../../components/appointments/TestSummary';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ChoiceRow } from '../../components/common/ChoiceRow';
import { Divider } from '../../components/common/Divider';
import type { CompletedTest } from '../../services/api/completedTest';
import type { Child } from '../../services/api/types';

interface AttachedResultCardProps {
  /** Every child of the account. */
  childOptions: Child[];
  selectedChild: Child;
  test: CompletedTest;
  onSelectChild(childId: string): void;
}

/** Who the appointment is for, and the result that goes with the request. */
export function AttachedResultCard({
  childOptions,
  selectedChild,
  test,
  onSelectChild,
}: AttachedResultCardProps): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Card>
      {childOptions.length > 1 && (
        <>
          <View role="radiogroup" aria-label={t('form.child')}>
            <AppText variant="captionStrong">{t('form.child')}</AppText>
            {childOptions.map(({ id, name, latestCompletedTest }) => (
              <ChoiceRow
                key={id}
                role="radio"
                label={name}
                description={
                  latestCompletedTest ? undefined : t('form.childWithoutTest')
                }
                isChecked={id === selectedChild.id}
                isDisabled={latestCompletedTest === null}
                onPress={() => onSelectChild(id)}
              />
            ))}
          </View>
          <Divider />
        </>
      )}
      <TestSummary
        title={t('form.attachedResult', { name: selectedChild.name })}
        test={test}
      />
    </Card>
  );
}
