import React from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import AppIcon from '../../components/AppIcon';
import Row from '../../components/Row';
import {selectIconOf} from '../../store/phone/Apps';

const AppHeader = ({packageName, label, detail}) => {
  const icon = useSelector(state => selectIconOf(state, packageName));
  return (
    <Row
      color="surface"
      leading={<AppIcon icon={icon} label={label} />}
      title={label}
      detail={detail}
      style={styles.header}
    />
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: 4, paddingVertical: 0},
});

export default React.memo(AppHeader);
