import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeButton } from '../../components/common/NoticeButton';
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
} from '../../shared/redux/hooks';
import {
  selectSubmissionStatus,
  submitUnsentTests,
  unsentTestRemoved,
} from '../../shared/redux/unsentTestsSlice';
import { UnsentTestNotice } from '../screening/components/UnsentTestNotice';

export function UnsentResult({ testId }: { testId: string }): ReactElement {
  const { t } = useTranslation('screening');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const status = useAppSelector(state => selectSubmissionStatus(state, testId));
  return (
    <UnsentTestNotice isRefused={status === 'refused'}>
      {status === 'refused' && (
        <NoticeButton
          tone="danger"
          label={t('unsent.dismiss')}
          onPress={() => dispatch(unsentTestRemoved(testId))}
        />
      )}
      {status === 'failed' && isOnline && (
        <NoticeButton
          tone="warning"
          label={t('unsent.send')}
          onPress={() => dispatch(submitUnsentTests())}
        />
      )}
    </UnsentTestNotice>
  );
}
