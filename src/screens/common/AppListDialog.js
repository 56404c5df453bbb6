import React, {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Dialog from '../../components/Dialog';
import DialogTitle from '../../components/DialogTitle';
import RadioRow from '../../components/RadioRow';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import {foldText} from '../../rules/Folding';
import {groupBy} from '../../rules/Lists';
import {searchApps} from '../../store/phone/Apps';
import {joinNotes} from '../../wording/Counts';
import PackageIcon from './PackageIcon';

/** A searchable list of apps, each drawn as a `Choice` row. */
const AppListDialog = ({
  apps,
  Choice = RadioRow,
  isChosen,
  onChoose,
  ...dialog
}) => {
  const namesakes = useMemo(
    () => groupBy(apps, app => foldText(app.label)),
    [apps],
  );
  const [search, setSearch] = useState('');
  const renderApp = ({item: {packageName, label, detail, disabled}}) => (
    <Choice
      leading={<PackageIcon packageName={packageName} label={label} />}
      title={label}
      detail={joinNotes(
        namesakes.get(foldText(label)).length > 1 && packageName,
        detail,
      )}
      disabled={disabled}
      isChecked={isChosen(packageName)}
      onPress={() => onChoose(packageName)}
      style={styles.row}
    />
  );
  return (
    <Dialog {...dialog}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        data={searchApps(apps, search)}
        keyExtractor={app => app.packageName}
        renderItem={renderApp}
        ListHeaderComponent={
          <>
            <DialogTitle>{dialog.title}</DialogTitle>
            <View style={styles.search}>
              <SearchBox
                label="Search apps"
                color="containerHigh"
                value={search}
                onChange={setSearch}
              />
            </View>
          </>
        }
        ListEmptyComponent={
          <Row
            icon="search-off"
            title={search ? 'No app has that name' : 'No app to choose from'}
            style={styles.row}
          />
        }
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: 16, paddingBottom: 8},
  row: {paddingHorizontal: 24, paddingVertical: 8},
});

export default React.memo(AppListDialog);
