import React from 'react';
import Banner from '../../components/Banner';
import {listLabels} from '../../wording/Counts';

/** Warns of `{packageName, label}` subjects whose Bring back can never happen. */
const NeverBack = ({subjects, actions}) =>
  subjects.length > 0 && (
    <Banner
      tone="sand"
      icon="info-outline"
      title={`Nothing comes back for ${listLabels(subjects)}`}
      text="These schedules never end. For batches, choose Allow and set Deliver in the app’s rule."
      actions={actions}
    />
  );

export default React.memo(NeverBack);
