import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { LinkRow } from '../../../components/common/LinkRow';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { Section } from '../sections/Section';
import notices from './notices.json';

const SECTIONS = ['credits', 'packages'] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  // The notice stays set while the sheet fades out.
  const [notice, setNotice] = useState(notices.credits[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <Screen header={<ScreenHeader title={t('licenses.title')} />}>
      <ScrollContent>
        {SECTIONS.map(section => (
          <Section key={section} title={t(`licenses.${section}`)}>
            <Card isList>
              {notices[section].map((entry, index) => (
                <Fragment key={entry.name}>
                  {index > 0 && <Divider />}
                  <LinkRow
                    label={entry.name}
                    description={entry.license}
                    onPress={() => {
                      setNotice(entry);
                      setIsSheetOpen(true);
                    }}
                  />
                </Fragment>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
      <BottomSheet
        isVisible={isSheetOpen}
        title={notice.name}
        onDismiss={closeSheet}
        footer={
          <Button
            variant="tinted"
            label={t('common:close')}
            onPress={closeSheet}
          />
        }
      >
        <AppText variant="caption" isSecondary>
          {notice.text}
        </AppText>
      </BottomSheet>
    </Screen>
  );
}
