import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';

interface UnsentTestNoticeProps {
  isRefused: boolean;
  isAlert?: boolean;
  /** A `NoticeButton`. */
  children?: ReactNode;
}

/** Tells the guardian that a finished test has no result yet, or will not get one. */
export function UnsentTestNotice({
  isRefused,
  isAlert,
  children,
}: UnsentTestNoticeProps): ReactElement {
  const { t } = useTranslation('screening');
  const cause = isRefused ? 'refused' : 'waiting';
  return (
    <Notice
      isAlert={isAlert}
      tone={isRefused ? 'danger' : 'warning'}
      icon={isRefused ? 'alert-circle-outline' : 'cloud-upload-outline'}
      title={t(`unsent.${cause}.title`)}
      message={t(`unsent.${cause}.message`)}
    >
      {children}
    </Notice>
  );
}
