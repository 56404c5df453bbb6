import React from 'react';
import {useSelector} from 'react-redux';
import AppIcon from '../../components/AppIcon';
import {selectIconOf} from '../../store/phone/Apps';

const PackageIcon = ({packageName, label}) => (
  <AppIcon
    icon={useSelector(state => selectIconOf(state, packageName))}
    label={label}
  />
);

export default React.memo(PackageIcon);
