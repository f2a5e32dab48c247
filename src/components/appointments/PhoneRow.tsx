import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDialer } from '../../hooks/useDialer';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

/** A detail row that dials its number. */
export function PhoneRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation('booking');
  const dialPhoneNumber = useDialer();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('callNumber', { phone })}
      onPress={() => dialPhoneNumber(phone)}
      style={styles.row}
    >
      <Icon name="phone-outline" size={20} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <AppText isSecondary style={layoutStyles.grow}>
          {t('appointments.phone')}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={colors.primary}
          style={styles.number}
        >
          {phone}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits the touch target into the rhythm of the other rows.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  number: { textDecorationLine: 'underline' },
});
