import React from 'react';
import {View} from 'react-native';
import Chip from '../../components/Chip';
import shared from '../../Styles';
import {REASONS} from '../../wording/Rules';

export const ALL_APPS = 'All apps';
export const ALL_REASONS = 'All reasons';

const EntryFilters = ({
  app,
  reason,
  isByChat,
  isScoped,
  onToggleView,
  onOpen,
}) => {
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
    <View style={shared.chips}>
      {!isScoped && (
        <Chip
          role="switch"
          label="By chat"
          icon={isByChat ? 'check' : undefined}
          aria-checked={isByChat}
          isSelected={isByChat}
          onPress={onToggleView}
        />
      )}
      {!isScoped && chip('app', app, ALL_APPS)}
      {chip('reason', REASONS[reason], ALL_REASONS)}
    </View>
  );
};

export default React.memo(EntryFilters);
