import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { IconCaption } from '../../../components/appointments/IconCaption';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { IconButton } from '../../../components/common/IconButton';
import {
  type Appointment,
  useGetSharedPhotoUriQuery,
  useListSharedPhotosQuery,
} from '../../../services/api/appointmentsApi';
import { getErrorMessage } from '../../../services/api/errorMessages';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { SectionCard } from './SectionCard';

interface PhotoProps {
  appointmentId: string;
  photo: Schemas['SharedPhoto'];
}

function Photo({ appointmentId, photo }: PhotoProps): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const {
    data: uri,
    error,
    isError,
    refetch,
  } = useGetSharedPhotoUriQuery(
    { appointmentId, photoId: photo.id },
    { refetchOnFocus: false },
  );
  const caption = t(`detail.photoCaption.${photo.eye}`);
  return (
    <View style={styles.photo}>
      <View style={styles.frame}>
        {uri !== undefined && (
          <Image
            accessible
            role="img"
            aria-label={caption}
            source={{ uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri === undefined &&
          (isError ? (
            <IconButton
              icon="refresh"
              label={t('detail.reloadPhoto')}
              onPress={refetch}
            />
          ) : (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.primary}
            />
          ))}
      </View>
      <AppText variant="caption" isSecondary align="center">
        {isError ? getErrorMessage(error) : caption}
      </AppText>
    </View>
  );
}

export function SharedPhotos({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { id, sharePhotos } = appointment;
  const {
    data: photos,
    error,
    isError,
    isLoading,
    refetch,
  } = useListSharedPhotosQuery(sharePhotos ? id : skipToken);
  return (
    <SectionCard title={t('detail.photos')}>
      {!sharePhotos && (
        <IconCaption icon="lock-outline" text={t('detail.photosNotShared')} />
      )}
      {isLoading && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
        />
      )}
      {isError && (
        <>
          <ErrorNotice error={error} />
          <Button
            isCompact
            variant="tinted"
            label={t('common:tryAgain')}
            onPress={refetch}
          />
        </>
      )}
      {photos?.length === 0 && (
        <IconCaption
          icon="image-off-outline"
          text={t('detail.photosUnavailable')}
        />
      )}
      {Boolean(photos?.length) && (
        <View style={styles.grid}>
          {photos?.map(photo => (
            <Photo key={photo.id} appointmentId={id} photo={photo} />
          ))}
        </View>
      )}
    </SectionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  photo: { width: '48%', gap: spacing.xs },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
