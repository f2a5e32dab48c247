import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().shortcut}>
      <Icon name={icon} size={26} />
      <AppText
        variant="captionStrong"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function ClinicShortcuts(): ReactElement {
  const { t } = useTranslation('children');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Shortcut
        icon="hospital-building"
        label={t('home.findClinic')}
        onPress={() => navigation.navigate('HospitalList')}
      />
      <View style={styles.separator} />
      <Shortcut
        icon="calendar-check-outline"
        label={t('home.appointments')}
        onPress={() => navigation.navigate('Appointments')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, padding: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  separator: { width: 1, backgroundColor: colors.border },
}));
