import React from 'react';
import {StyleSheet} from 'react-native';
import Row from '../../components/Row';
import PackageIcon from './PackageIcon';

const AppHeader = ({packageName, label, ...row}) => (
  <Row
    color="surface"
    leading={<PackageIcon packageName={packageName} label={label} />}
    title={label}
    style={styles.header}
    {...row}
  />
);

const styles = StyleSheet.create({
  header: {paddingHorizontal: 4, paddingVertical: 0},
});

export default React.memo(AppHeader);
