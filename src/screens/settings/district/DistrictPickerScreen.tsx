import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../../components/common/ChoiceRow';
import { Divider } from '../../../components/common/Divider';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { ErrorState } from '../../../components/common/ErrorState';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { MessageState } from '../../../components/common/MessageState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { Skeleton } from '../../../components/common/Skeleton';
import { TextField } from '../../../components/common/TextField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ScreenProps } from '../../../routes/routeParams';
import { useUpdateUserMutation } from '../../../services/api/accountApi';
import {
  type District,
  useListDistrictsQuery,
} from '../../../services/api/districtsApi';
import { useUser } from '../../../shared/redux/hooks';
import { createThemedStyles } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { createDistrictSearch } from './districtSearch';

const MAX_QUERY_LENGTH = 60;

function moveToFront(
  districts: District[],
  code: string | undefined,
): District[] {
  return [
    ...districts.filter(district => district.code === code),
    ...districts.filter(district => district.code !== code),
  ];
}

export function DistrictPickerScreen({
  navigation,
}: ScreenProps<'DistrictPicker'>): ReactElement {
  const { t, i18n } = useTranslation('settings', { keyPrefix: 'district' });
  const styles = useStyles();
  const savedCode = useUser()?.district?.code;
  // Fixed on opening, so that the rows do not move while a choice is saved.
  const [pinnedCode] = useState(savedCode);
  const [query, setQuery] = useState('');
  const { data: districts, error, isError, refetch } = useListDistrictsQuery();
  const [updateUser, update] = useUpdateUserMutation();
  const checkedCode = update.isLoading
    ? update.originalArgs?.district
    : savedCode;

  const searchDistricts = useMemo(
    () => districts && createDistrictSearch(moveToFront(districts, pinnedCode)),
    [districts, pinnedCode],
  );
  const matches = useMemo(
    () => searchDistricts?.(query),
    [searchDistricts, query],
  );
  useAnnouncement(
    query && matches && t('resultCount', { count: matches.length }),
  );

  async function handleSelect(code: string): Promise<void> {
    const response = await updateUser({ district: code });
    // The user may have left while the request was in flight.
    if (!response.error && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderRow({ item }: { item: District }): ReactElement {
    const isKorean = i18n.language === 'ko';
    return (
      <View style={styles.surface}>
        <View style={[layoutStyles.column, styles.row]}>
          <Divider />
          <ChoiceRow
            role="radio"
            label={isKorean ? item.nameKo : item.nameEn}
            description={
              isKorean ? item.provinceKo : `${item.provinceEn} · ${item.nameKo}`
            }
            isChecked={item.code === checkedCode}
            isDisabled={update.isLoading}
            onPress={() => handleSelect(item.code)}
          />
        </View>
      </View>
    );
  }

  function renderStatus(): ReactElement {
    if (matches) {
      return (
        <MessageState
          icon="map-search-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      );
    }
    return isError ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')}>
          <View style={[layoutStyles.column, styles.search]}>
            <TextField
              label={t('search')}
              placeholder={t('placeholder')}
              hint={t('hint')}
              value={query}
              onChangeText={setQuery}
              maxLength={MAX_QUERY_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              clearButtonMode="while-editing"
              returnKeyType="search"
            />
            <ErrorNotice error={update.error} />
          </View>
        </ScreenHeader>
      }
    >
      {matches?.length ? (
        <FlashList
          // A new query starts at the top, where its best matches are.
          key={query}
          data={matches}
          keyExtractor={district => district.code}
          renderItem={renderRow}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <ScrollContent>{renderStatus()}</ScrollContent>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  surface: { backgroundColor: colors.surface },
  row: { paddingHorizontal: spacing.lg },
}));
