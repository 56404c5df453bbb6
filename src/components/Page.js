import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import shared from '../Styles';

/** A screen's scrolling column. */
const Page = ({ref, style, children}) => (
  <ScrollView
    ref={ref}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[shared.column, styles.page, style]}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: 20, paddingHorizontal: 16, paddingBottom: 24},
});

export default React.memo(Page);
