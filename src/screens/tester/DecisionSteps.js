import React from 'react';
import {View} from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Label from '../../components/Label';
import shared from '../../Styles';
import {STEPS} from '../../wording/Verdicts';

const ORDER = Object.keys(STEPS);

/** The decision order, down to the step that decided. */
const DecisionSteps = ({step}) => (
  <Card>
    {ORDER.slice(0, ORDER.indexOf(step) + 1).map(each => (
      <View key={each} accessible style={shared.row}>
        <Label
          kind={each === step ? 'label' : 'detail'}
          color={each === step ? 'onSurface' : 'muted'}
          style={shared.fill}>
          {STEPS[each].test}
        </Label>
        {each === step ? (
          <Badge label="Yes" tone="primary" />
        ) : (
          <Badge label="No" tone="grey" />
        )}
      </View>
    ))}
  </Card>
);

export default React.memo(DecisionSteps);
