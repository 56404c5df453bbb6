import React from 'react';
import Field from '../../components/Field';

const KeywordField = ({form, ...props}) => (
  <Field
    label="Word or phrase"
    autoCapitalize="none"
    autoCorrect={false}
    value={form.draft.text}
    error={form.errors.text}
    onChangeText={text => form.change({text})}
    {...props}
  />
);

export default KeywordField;
