import React from 'react';
import {View} from 'react-native';
import Chip from '../../components/Chip';
import SearchBox from '../../components/SearchBox';
import shared from '../../Styles';
import {REASONS} from '../../wording/Rules';

export const ALL_APPS = 'All apps';
export const ALL_REASONS = 'All reasons';

const EntryFilters = ({search, app, reason, onChange, onOpen}) => {
  const chip = (kind, chosen, all) => (
    <Chip
      opensList
      label={chosen?.label ?? all}
      aria-label={`Filter by ${kind}: ${chosen?.label ?? all}`}
      isSelected={Boolean(chosen)}
      onPress={() => onOpen(kind)}
    />
  );
  return (
    <View style={shared.listHeader}>
      <SearchBox
        label="Search History"
        value={search}
        onChange={text => onChange({search: text})}
      />
      <View style={shared.chips}>
        {chip('app', app, ALL_APPS)}
        {chip('reason', REASONS[reason], ALL_REASONS)}
      </View>
    </View>
  );
};

export default React.memo(EntryFilters);
