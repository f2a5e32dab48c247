import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { MessageState } from '../../../components/common/MessageState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { formatDate } from '../../../locales/formats';
import { useGetDeletionQuery } from '../../../services/api/privacyApi';
import { useUser } from '../../../shared/redux/hooks';
import { useSignOut } from '../useSignOut';

const MAX_DELETION_DAYS = 30;

/** Once the deletion is done, the server refuses the session, which signs the user out. */
export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const email = useUser()?.email ?? '';
  const { data, refetch } = useGetDeletionQuery();
  const { isSigningOut, startSignOut } = useSignOut();
  return (
    <Screen
      header={<ScreenHeader title={t('pending.title')} exit="none" />}
      footer={
        <Button
          variant="outline"
          label={t('auth:signOut')}
          isLoading={isSigningOut}
          onPress={startSignOut}
        />
      }
    >
      <ScrollContent onRefresh={refetch}>
        <MessageState
          icon="delete-clock-outline"
          tone="caution"
          title={t('pending.heading')}
          message={t('deletion.message', { email })}
        />
        <Card>
          <DetailRow
            icon="progress-clock"
            label={t('pending.status')}
            value={t('pending.pending')}
          />
          {data?.requestedAt && (
            <>
              <DetailRow
                icon="calendar-outline"
                label={t('pending.requestedOn')}
                value={formatDate(data.requestedAt)}
              />
              <DetailRow
                icon="calendar-check-outline"
                label={t('pending.deadline')}
                value={formatDate(
                  moment(data.requestedAt).add(MAX_DELETION_DAYS, 'days'),
                )}
              />
            </>
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
