import React from 'react';
import {useSelector} from 'react-redux';
import {selectAppsByPackage} from '../../store/phone/Apps';
import AppCountRow from './AppCountRow';

const AppCounts = ({totals, onPress}) => {
  const apps = useSelector(selectAppsByPackage);
  return totals.map(total => (
    <AppCountRow
      key={total.packageName}
      {...total}
      {...apps.get(total.packageName)}
      onPress={() => onPress(total)}
    />
  ));
};

export default React.memo(AppCounts);
