import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../components/common/BrandHeader';
import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { useGetUserQuery } from '../../services/api/accountApi';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

/** Shown between sign-in and the first response that tells the account's role. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation(['common', 'auth']);
  const dispatch = useAppDispatch();
  const { error, isError, refetch } = useGetUserQuery();
  return (
    <Screen
      header={<BrandHeader title={t('appName')} />}
      footer={
        isError && (
          <Button
            variant="text"
            label={t('auth:signOut')}
            onPress={() => dispatch(signOut())}
          />
        )
      }
    >
      <ScrollContent>
        {isError ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    </Screen>
  );
}
