import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useGroupPaging, useSearchResults } from '@/src/hooks/useRecordGroups';

import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { RecordGroupList } from '../records/RecordGroupList';
import { EmptyStateView } from '../ui/EmptyStateView';
import { QueryContent } from '../ui/QueryContent';
import { SearchInput } from '../ui/SearchInput';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [input, setInput] = useState('');
  const paging = useGroupPaging();
  const query = useSearchResults(property.id, input, paging);

  return (
    <ScreenContainer>
      <PageHeader>
        <SearchInput autoFocus value={input} onChangeText={setInput} placeholder={t('search.placeholder')} />
      </PageHeader>
      <View style={[styles.results, { paddingBottom: keyboardHeight }]}>
        <QueryContent query={query}>
          {({ groups, searchedText }) => (
            <RecordGroupList
              key={searchedText}
              groups={groups}
              paging={paging}
              emptyState={
                searchedText === '' ? (
                  <EmptyStateView
                    icon="search"
                    title={t('search.startTitle')}
                    message={t('search.startMessage')}
                  />
                ) : (
                  <EmptyStateView
                    icon="search"
                    title={t('common.noMatchTitle')}
                    message={t('search.noMatchMessage')}
                  />
                )
              }
            />
          )}
        </QueryContent>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
