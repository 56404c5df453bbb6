import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import SwitchRow from '../../components/SwitchRow';
import {MODE} from '../../Constants';
import {DEFAULT_RULE, isSilencedBy} from '../../rules/AppRules';
import {selectApps, selectRulesByPackage} from '../../store/phone/Apps';
import {listLabels} from '../../wording/Counts';
import AppsDialog from '../common/AppsDialog';
import SilentRow from '../common/SilentRow';

const noteOn = rule =>
  (rule.isPriority && 'Priority, so it always notifies') ||
  (rule.mode === MODE.BLOCK && 'Replaces Always block');

/** The apps that a draft silences. Its `ticks` hold only what differs from their rules. */
const ScheduleApps = ({draft, onChange}) => {
  const rules = useSelector(selectRulesByPackage);
  const [isChoosing, setIsChoosing] = useState(false);
  const apps = useSelector(selectApps).map(app => {
    const rule = rules.get(app.packageName) ?? DEFAULT_RULE;
    return {
      ...app,
      detail: noteOn(rule),
      disabled: rule.isPriority,
      wasTicked: isSilencedBy(rule, draft),
    };
  });
  const ticked = apps.filter(
    app => draft.ticks[app.packageName] ?? app.wasTicked,
  );
  const choose = names =>
    onChange({
      ticks: Object.fromEntries(
        apps
          .filter(app => names.includes(app.packageName) !== app.wasTicked)
          .map(app => [app.packageName, !app.wasTicked]),
      ),
    });
  return (
    <>
      <Group title="Silences">
        <LinkRow
          icon="apps"
          title="Apps"
          detail={listLabels(ticked) || 'None yet'}
          onPress={() => setIsChoosing(true)}
        />
        <SwitchRow
          icon="work-outline"
          title="All work apps"
          detail="The work profile, and cloned apps"
          isOn={draft.allWorkApps}
          onChange={allWorkApps => onChange({allWorkApps})}
        />
      </Group>
      <SilentRow targets={ticked} />
      {isChoosing && (
        <AppsDialog
          title="Apps to silence"
          apps={apps}
          initial={ticked.map(app => app.packageName)}
          canBeNone
          onDone={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default React.memo(ScheduleApps);
