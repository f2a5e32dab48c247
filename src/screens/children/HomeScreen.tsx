import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BandOverlap, BrandHeader } from '../../components/common/BrandHeader';
import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles } from '../../components/common/layoutStyles';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import type { ScreenProps } from '../../routes/routeParams';
import { useListChildrenQuery } from '../../services/api/childrenApi';
import { useAppSelector } from '../../shared/redux/hooks';
import { useTheme } from '../../styles/theme';
import { ChildCard } from './ChildCard';
import { ClinicShortcuts } from './ClinicShortcuts';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['children', 'common']);
  const { colors } = useTheme();
  const { error, isError, refetch } = useListChildrenQuery();
  const children = useAppSelector(state => state.cache.children);
  const isEmpty = children?.length === 0;
  const hasChildren = children !== null && !isEmpty;

  const addButton = (
    <Button
      label={t('addChild')}
      icon="plus"
      variant={isEmpty ? 'primary' : 'text'}
      isCompact={!isEmpty}
      onPress={() => navigation.navigate('ChildForm')}
    />
  );

  return (
    <Screen
      header={
        <BrandHeader
          title={t('common:appName')}

          actions={
            <IconButton
              icon="cog-outline"
              label={t('common:settings')}
              color={colors.onBand}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
      footer={isEmpty && addButton}
    >
      <ScrollContent
        onRefresh={refetch}
        top={
          hasChildren && (
            <BandOverlap>
              <ClinicShortcuts />
            </BandOverlap>
          )
        }
      >
        {children === null &&
          (isError ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton />
          ))}
        {isEmpty && (
          <MessageState
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          />
        )}
        {hasChildren && (
          <View style={layoutStyles.wrappingRow}>
            <AppText role="heading" variant="heading" style={layoutStyles.grow}>
              {t('home.yourChildren')}
            </AppText>
            {addButton}
          </View>
        )}
        {children?.map(child => (
          <ChildCard key={child.id} child={child} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
