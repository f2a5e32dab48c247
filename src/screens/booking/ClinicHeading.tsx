import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import type { Clinic } from '../../services/api/clinicsApi';
import { useDialer } from '../../hooks/useDialer';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface ClinicHeadingProps {
  clinic: Clinic;
  /** Replaces the specialties under the name. */
  subtitle?: string;
}

/** A clinic's name and specialties, with the button that calls it. */
export function ClinicHeading({
  clinic,
  subtitle,
}: ClinicHeadingProps): ReactElement {
  const { t } = useTranslation('booking');
  const dialPhoneNumber = useDialer();
  const { colors } = useTheme();
  const styles = useStyles();
  const specialties = clinic.pediatric
    ? ([
        'pediatric',
        ...clinic.specialties.filter(name => name !== 'general'),
      ] as const)
    : clinic.specialties;
  const caption =
    subtitle ?? specialties.map(name => t(`specialty.${name}`)).join(' · ');
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon name="hospital-building" size={26} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="heading">
          {clinic.name}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" isSecondary>
            {caption}
          </AppText>
        )}
      </View>
      {clinic.phone !== '' && (
        <View style={styles.callButton}>
          <IconButton
            icon="phone-outline"
            label={t('call', { name: clinic.name })}
            color={colors.primary}
            onPress={() => dialPhoneNumber(clinic.phone)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  callButton: { marginHorizontal: -spacing.sm },
}));
