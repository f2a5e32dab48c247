import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';

export function SectionCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
