import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ChoiceRow } from '../../../components/common/ChoiceRow';
import { PillTabs } from '../../../components/common/PillTabs';
import { spacing } from '../../../styles/tokens';

export interface Checklist {
  isRoomBright: boolean;
  withGlasses: boolean;
  isGlassesConfirmed: boolean;
  isCoverReady: boolean;
}

export function isChecklistComplete(checklist: Checklist): boolean {
  return (
    checklist.isRoomBright &&
    checklist.isGlassesConfirmed &&
    checklist.isCoverReady
  );
}

interface SetupChecklistProps {
  checklist: Checklist;
  wearsGlasses: boolean;
  onChange(checklist: Checklist): void;
}

export function SetupChecklist({
  checklist,
  wearsGlasses,
  onChange,
}: SetupChecklistProps): ReactElement {
  const { t } = useTranslation('screening');
  const glassesOption = checklist.withGlasses
    ? 'withGlasses'
    : 'withoutGlasses';

  function getCheckboxProps(item: keyof Checklist) {
    return {
      isChecked: checklist[item],
      onPress: () => onChange({ ...checklist, [item]: !checklist[item] }),
    };
  }

  return (
    <Card isList>
      <ChoiceRow
        icon="white-balance-sunny"
        label={t('checklist.light')}
        {...getCheckboxProps('isRoomBright')}
      />
      <ChoiceRow
        icon="eye-off-outline"
        label={t('checklist.cover')}
        description={t('checklist.coverAdvice')}
        {...getCheckboxProps('isCoverReady')}
      />
      <ChoiceRow
        icon="glasses"
        label={t(`checklist.${glassesOption}`)}
        {...getCheckboxProps('isGlassesConfirmed')}
      />
      <View style={styles.glasses}>
        <PillTabs
          isOnSurface
          tabs={(['withoutGlasses', 'withGlasses'] as const).map(value => ({
            value,
            label: t(`checklist.option.${value}`),
          }))}
          selectedValue={glassesOption}
          onSelect={value =>
            onChange({
              ...checklist,
              withGlasses: value === 'withGlasses',
              isGlassesConfirmed: true,
            })
          }
        />
        {wearsGlasses && !checklist.withGlasses && (
          <AppText variant="caption" isSecondary align="center">
            {t('checklist.glassesAdvice')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  glasses: { gap: spacing.sm, paddingBottom: spacing.md },
});
